import type { Vocabulary } from './Vocabulary.ts';
import { inflectStems } from './wordLists.ts';

export const frenchVocabulary: Vocabulary = {
  requestVerbs: `${inflectStems(
    'command réserv prépar gard expédi livr apport amen emball achet souhait désir',
    'er ez ons erai erais eriez erions erons',
  )} prendrons prendrions prendra prendrait prenez reprend reprends reprenons reprendrai
    reprendrais voulons aimerait aurais aurions voulu enverriez envoies prépares gardes réserves
    prépare garde réserve apporte fournir obtenir acquérir choisis tenter goûter précommander
    déguster faudra note notez noter comptez mettrez mettriez offrir`,
  needVerbs: 'besoin faut',
  pleaseWords: 'plaît svp stp',
  pastVerbs: 'acheté achetés achetées commandés commandées reçus reçues offert offerts',
  hedges: `hier dernier probablement sûrement éventuellement doute futur habituellement
    généralement souvent envisage failli`,
  neutralWords: `lundi mardi mercredi jeudi vendredi samedi dimanche weekend semaine matin midi soir
    prochain prochaine tôt bientôt urgent urgemment urgence rapidement immédiatement simplement
    vraiment absolument idéalement gentiment uniquement directement enfin ensuite nouveau abord
    ici là y te t toi lui pouvons pourrions pourras pourrez pouviez aimé plaisir préférence madame
    monsieur allez hop top nickel domicile adresse habituelle colis emballé emballée emballés
    emballées pouvais ceci cela ci bisous suis serais beaucoup`,
  praiseWords: `joli jolie beau bel belle bon bonne délicieux délicieuse excellent excellente
    superbe magnifique fameux fameuse merveilleux merveilleuse adorable mignon mignonne sublime
    savoureux savoureuse nouveau nouvel nouvelle artisanal artisanale`,
  containers: `sac brique canette pelote écheveau bobine botte bouquet tablette plaque miche bidon
    fiole étui pochette ballotin lot set pack jeu feuille barre morceau plaquette`,
  foodContainers: 'pot bocal barquette brique botte bouquet',
  genericNouns: 'plante plant pied vin bière café thé fromage livre jeu affiche vinyle parfum',
  variants: `noir/noire blanc/blanche bleu/bleue vert/verte gris/grise violet/violette brun/brune
    doré/dorée blond/blonde rouge jaune marron beige marine kaki xs xl xxl moulu/moulue
    entier/entière doux/douce sec/sèche court/courte long/longue bio nature taille pointure
    couleur`,
  nounSynonyms: `chocolat/choco tisane/infusion affiche/poster déodorant/déo body/bodies`,
  homophones: 'ss/c an/en f/ph k/qu i/y',
  copulas: `est sont était étaient`,
  possessives: 'mon ma mes',
  pastTensePattern: /ée?s?$/i,
  diminutives: [],
};
