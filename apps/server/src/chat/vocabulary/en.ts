import type { Vocabulary } from './Vocabulary.ts';

const FLAVOURS = `chocolate cocoa pepper vanilla cinnamon ginger garlic chilli oat olive caramel
  toffee maple orange lemon lime grapefruit apple pear banana cherry strawberry raspberry blueberry
  blackberry cranberry peach plum apricot mango fig grape melon pineapple coconut avocado rhubarb
  almond walnut hazelnut peanut pistachio pecan carrot tomato potato onion pumpkin cucumber lettuce
  spinach corn mushroom truffle basil chicken beef ham bacon lamb pork turkey duck fish salmon
  tuna`;

export const englishVocabulary: Vocabulary = {
  tags: {
    want: `wants wanting needs needing needed require requires required request requesting buying
      purchasing preorder grabbing nab sending post posting mail dispatch supply sort save book
      choose pick opt spare fetch chuck bung sling toss throw wrap organise organize arrange keen
      keep bake secure claim craving having trying reserving bagsy earmark receive`,
    past: `bought purchased ordered received arrived came gave took ate drank posted mailed tried
      saw`,
    hesitation: `probably prob likely considering tempted wish unless suppose supposing imagine
      undecided unsure debating should decide`,
    other_time: `yesterday ago eventually someday sometime future usually normally often used daily
      weekly monthly every`,
    adjunct: `about above across after against along among around behind below beside between beyond
      during inside near onto outside per through till til towards upon via within`,
    article: 'yer',
    filler: `monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thur
      thurs fri sat weekend week tmrw tmr tomoz noon lunchtime early urgent urgently promptly
      immediately straight away sharpish pronto ideally preferably hopefully possibly definitely
      defo certainly simply basically finally lastly firstly additionally altogether desperately
      honestly totally seriously gladly happily obviously really rather quite always almost nearly
      able glad grateful happy appreciate hoping hope mind chance decided reckon guess gotta must
      better we've we'd you're you'd you'll you've imma myself ourselves yourself him her his their
      hon love luv darling buddy pal dude man folks team everyone friend yo righto that'll that'd
      it'll it'd they're there's here's cud wud cn whenever convenient wrapped address parcel
      package following down aside xxx xo xoxo wonder wondered ask late trouble bother babe lovey
      sweetie boss chief legend fam`,
  },
  functionWords: {
    please: 'please pls plz plse ples pleeease kindly',
    need: 'need',
    copula: 'is are was were looks looked smells smelled tastes tasted seems',
    possessive: 'my our his her their',
    clauseOpener: `because cos coz cause since as who which when whenever while although though we
      he she they i'm i've we've it's he's she's they're`,
    relative: 'that which',
    condition: 'if provided providing assuming whether',
    purpose: 'for',
    price: 'much price prices cost costs quote',
    piece: 'piece pieces pc pcs unit units',
    flavour: FLAVOURS,
  },
  contentWords: {
    praise: `cute gorgeous beautiful pretty adorable fab fabulous fantastic excellent superb yummy
      tasty scrumptious delish lush incredible stunning legendary glorious finest best new usual
      trusty handmade homemade handcrafted artisan freshly baked fresh lovely nice amazing wonderful
      delicious famous favourite favorite cheeky divine heavenly ripe juicy same good very little
      wee`,
    container: `jar tin tub sack carton ball skein hank spool reel bunch bundle punnet block wedge
      wheel stick sheet set pad canister container cup flask jug slab lot portion serving deck tray
      head net pint pouch kit cone aerosol bucket pail drum caddy cartridge strip length booklet
      stem sprig jerrycan coil ream bale`,
    generic: `plant loaf wine beer coffee tea cheese book toy game record vinyl lp album bean blend
      roast perfume yarn bread film`,
    variant: `black/blk white/wht red blue green yellow pink purple brown grey/gray navy beige gold
      silver teal khaki burgundy ivory xs xl xxl/2xl mini ground whole bean beans sliced loose
      organic raw virgin plain light dark mild hot matte/matt gloss lined dotted blank size
      colour/color fresh dried frozen smoked mature dry brut blanc noir grigio reserva`,
    standalone: `${FLAVOURS} honey milk butter cream cheese yogurt egg coffee tea sugar salt rice
      flour bread wine beer whisky rum gin oil vinegar mustard rose tulip sunflower flower beeswax
      wax clay charcoal wool wood leather cotton silk linen paper glass candle soap cake book plant
      pillow phone laptop bike dog cat day night summer winter christmas hand face body baby home
      massage sweet sample water dream travel time roll pot box bag tin tube cider juice jam`,
    accessory: `case cover holder stand rack hook strap charger cleaner opener sharpener dispenser
      mat`,
    flavoured: `jam jelly marmalade curd chutney preserve conserve relish sauce syrup cordial juice
      smoothie kombucha lemonade soda liqueur yogurt sorbet gelato fudge tea`,
    cake: 'cake cheesecake tart pie quiche pizza',
    slice: 'piece slice portion wedge',
    produceUnit: `bunch bundle punnet head net tray sack stem sprig`,
    pair: `scissors secateurs glasses sunglasses trousers jeans shorts leggings shoes boots gloves
      earrings headphones socks slippers sandals trainers sneakers runners wellies mittens tights
      laces insoles studs hoops cufflinks earbuds chopsticks drumsticks needles pliers tongs
      goggles`,
    animal: 'dog cat rabbit bird horse fish hamster parrot chicken',
    recipient: `mum mom mother dad father parent sister brother wife husband partner son daughter
      kid child children girl boy niece nephew gran nan grandma grandad aunt uncle family neighbour
      colleague teacher guest friend birthday christmas xmas easter wedding anniversary party
      holiday breakfast brunch lunch dinner supper work office school home house garden`,
  },
  synonyms: `mouse/mice cactus/cacti foot/feet child/children/kid woman/women/ladies man/men
    shirt/tee hoodie/hoody doughnut/donut yogurt/yoghurt chilli/chili/chillies whisky/whiskey
    chocolate/choc jumper/sweater trainer/sneaker wool/woollen/woolen/woolly wood/wooden
    stripe/striped/stripy vegetable/veg/veggie decaf/decaffeinated moisturiser/moisturizer saint/st
    vitamin/vit ukulele/uke cable/lead barbecue/bbq sandwich/sarnie tomato/toms cardigan/cardi
    mayonnaise/mayo microphone/mic strawberry/strawbs biscuit/bikkie sunglasses/sunnies
    sauerkraut/kraut`,
  diminutives: [],
};
