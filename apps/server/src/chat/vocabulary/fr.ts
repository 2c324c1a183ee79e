import { inflectStems, type Vocabulary } from './Vocabulary.ts';

const FLAVOURS = `beurre chocolat cacao sucre poivre vanille cannelle gingembre ail avoine olive
  caramel orange citron pomme poire banane cerise fraise framboise myrtille pêche prune abricot
  mangue figue raisin melon ananas coco avocat amande noix noisette pistache châtaigne carotte
  tomate oignon concombre courgette épinard champignon truffe poulet jambon agneau porc bœuf canard
  thon saumon`;

export const frenchVocabulary: Vocabulary = {
  tags: {
    want: `${inflectStems(
      `command précommand réserv prépar gard expédi livr apport amen ramen emball achet rachet souhait
        désir not compt tent goût test dépos donn ajout rajout`,
      'er ez ons erai erais eriez erions erons erait',
    )} ${inflectStems('prend reprend', 's re rai rais rons rions ra rait')}
      apportes amènes ramènes livres donnes emballes déposes expédies ajoutes rajoutes amène ramène
      prenez reprend reprenons voulons aimerait aurais aurions voulu enverriez envoies prépares
      gardes réserves prépare garde réserve apporte fournir obtenir acquérir choisis déguster faudra
      note mettrez mettriez mettrais offrir tente teste rachète achète plairait renouveler remets
      remettre remettez refais ferais feriez`,
    past: 'acheté achetés achetée achetées commandés commandées reçus reçues offert offerts vu',
    hesitation: 'probablement sûrement éventuellement doute envisage failli réfléchir devrais',
    other_time: 'hier dernier futur habituellement généralement souvent',
    adjunct: 'après chez depuis dès devant durant entre pendant sous vers via pr',
    article: 'ceux celles',
    filler: `lundi mardi mercredi jeudi vendredi samedi dimanche weekend semaine matin midi soir
      prochain prochaine tôt bientôt urgent urgemment urgence rapidement immédiatement simplement
      vraiment absolument idéalement gentiment uniquement directement enfin ensuite toujours presque
      abord là y te t toi lui leur pouvons pourrions pourras pourrez pouviez pouvais allons aimé
      plaisir préférence madame monsieur allez hop top nickel domicile adresse habituelle colis
      emballé emballée emballés emballées ceci cela ci bisous suis serais beaucoup infiniment voici
      ici laisse laisser laisserais jvais demandais demander reconnaissant reconnaissante vouloir
      veuillez possibilité aimable gentil`,
  },
  functionWords: {
    please: 'plaît svp stp',
    need: 'besoin faut',
    copula: 'est sont était étaient',
    possessive: 'mon ma mes notre nos',
    clauseOpener: 'que qu qui car parce puisque quand lorsque comme c',
    relative: 'qui que qu',
    condition: 'si',
    purpose: 'pour',
    price: 'combien prix tarif coûte coûtent devis',
    piece: 'pièce pièces pcs unité unités',
    flavour: FLAVOURS,
  },
  contentWords: {
    praise: `joli jolie beau bel belle bon bonne délicieux délicieuse excellent excellente superbe
      magnifique fameux fameuse merveilleux merveilleuse adorable mignon mignonne sublime savoureux
      savoureuse nouveau nouvel nouvelle artisanal artisanale frais fraîche même petit petite ptit
      ptite`,
    container: `pot bocal barquette sac brique canette pelote écheveau bobine botte bouquet tablette
      plaque miche bidon fiole étui pochette ballotin lot set pack jeu feuille barre morceau
      plaquette filet kit portion planche bombe aérosol seau cartouche ampoule bloc tête cône
      berlingot bac fagot ballot ramette dosette capsule poche bonbonne boule meule bâton coupon`,
    generic: `plante plant pied vin bière café thé tisane fromage livre jeu vinyle parfum pellicule
      film`,
    variant: `noir/noire blanc/blanche bleu/bleue vert/verte gris/grise violet/violette brun/brune
      doré/dorée blond/blonde rouge jaune rose marron beige marine kaki xs xl xxl mini moulu/moulue
      entier/entière doux/douce sec/sèche court/courte long/longue bio nature taille pointure
      couleur frais/fraîche`,
    standalone: `${FLAVOURS} miel lait crème fromage yaourt œuf café thé sel riz farine vin bière
      rhum huile vinaigre moutarde rose fleur cire argile charbon laine toile bois cuir coton soie
      lin papier verre bougie savon livre plante oreiller téléphone vélo chien chat jour nuit été
      hiver noël main visage corps bébé maison massage échantillon eau amour voyage`,
    accessory: 'coque housse étui support porte chargeur nettoyant moule',
    flavoured: `confiture gelée marmelade compote chutney coulis sauce sirop jus nectar kombucha
      limonade liqueur yaourt glace sorbet thé tisane infusion`,
    cake: 'gâteau tarte cake flan quiche pizza',
    slice: 'morceau portion part tranche',
    produceUnit: `botte bouquet barquette filet tête`,
    pair: `ciseaux lunettes chaussures baskets bottes sandales gants boucles écouteurs chaussettes
      chaussons pantoufles espadrilles mitaines moufles collants lacets semelles créoles puces`,
    animal: 'chien chienne chat chatte lapin oiseau cheval poisson hamster',
    recipient: `mère maman père papa parent sœur frère femme mari copain copine fils fille enfant
      nièce neveu mamie papi tante oncle famille voisin voisine ami amie collègue invité
      anniversaire noël pâques mariage fête déjeuner dîner apéro travail bureau école maison`,
  },
  synonyms: `chocolat/choco tisane/infusion affiche/poster déodorant/déo body/bodies
    shampoing/shampooing décaféiné/déca saint/st sainte/ste personne/pers`,
  pastTensePattern: /(?<!côt)ée?s?$/i,
  diminutives: [],
};
