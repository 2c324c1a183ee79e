import type { Vocabulary } from './Vocabulary.ts';

export const englishVocabulary: Vocabulary = {
  requestVerbs: `wants wanting needs needing require requires required request requesting buying
    purchasing preorder grabbing nab sending post posting mail dispatch supply sort save book choose
    pick opt spare fetch chuck bung wrap organise organize arrange keen`,
  needVerbs: 'need',
  pleaseWords: 'please pls plz plse',
  pastVerbs: `bought purchased ordered received arrived came gave took ate drank posted mailed`,
  hedges: `yesterday ago probably prob likely eventually someday sometime future usually normally
    always often used considering tempted wish unless suppose supposing imagine almost nearly`,
  neutralWords: `monday tuesday wednesday thursday friday saturday sunday mon tue tues thurs fri sat
    weekend week tmrw tomoz noon lunchtime early urgent urgently promptly immediately straight away
    sharpish pronto ideally preferably hopefully possibly definitely defo certainly simply
    basically finally lastly firstly additionally altogether desperately honestly totally
    seriously gladly happily able glad grateful appreciate hoping hope mind chance decided
    gotta we're we've you're you'd you'll you've myself him her his their hon love darling buddy
    pal dude man folks team everyone friend yo righto cheeky whenever convenient wrapped
    address parcel package that'll that'd it'll it'd cud wud cn`,
  praiseWords: `cute gorgeous beautiful pretty adorable fab fabulous fantastic excellent superb
    yummy tasty scrumptious delish lush incredible stunning legendary glorious finest best new
    usual trusty handmade homemade handcrafted artisan freshly baked lovely nice amazing wonderful
    delicious`,
  containers: `carton loaf ball skein hank spool reel bunch bundle punnet block wedge wheel stick
    sheet set pad canister container cup flask jug slab lot portion serving deck`,
  foodContainers: 'jar tin tub carton punnet bunch sack',
  genericNouns: `plant loaf wine beer coffee tea cheese book toy game print record vinyl lp album
    bean blend roast perfume`,
  variants: `black/blk white/wht red blue green yellow pink purple brown grey/gray navy beige gold
    silver teal khaki burgundy ivory xs xl xxl/2xl ground whole bean beans sliced loose organic raw
    virgin plain light dark mild hot matte/matt gloss lined dotted blank size colour/color`,
  nounSynonyms: `mouse/mice cactus/cacti foot/feet child/children/kid woman/women/ladies man/men
    shirt/tee hoodie/hoody doughnut/donut yogurt/yoghurt chilli/chili/chillies whisky/whiskey
    chocolate/choc jumper/sweater trainer/sneaker wool/woollen/woolen/woolly wood/wooden
    stripe/striped/stripy`,
  homophones: 'c/k f/ph s/z',
  copulas: `is are was looks looked smells smelled tastes tasted seems`,
  possessives: 'my our his her their',
  diminutives: [],
};
