import { inflectStems, type Vocabulary } from './Vocabulary.ts';

const FLAVOURS = `panna cioccolato cacao pepe vaniglia cannella zenzero aglio avena oliva caramello
  arancia limone mela pera banana ciliegia fragola lampone mirtillo pesca prugna albicocca mango
  fico uva melone ananas cocco avocado mandorla noce nocciola pistacchio castagna carota pomodoro
  patata cipolla zucca zucchina carciofo spinaci fungo tartufo basilico pollo prosciutto agnello
  maiale manzo anatra tonno salmone`;

export const italianVocabulary: Vocabulary = {
  tags: {
    want: `${inflectStems(
      'mand prepar prenot riserv port procur consegn incart segn',
      'a i ate are eresti ereste erebbe',
    )} ${inflectStems(
      'prenot ordin riordin compr ricompr acquist prov',
      'o iamo are erei eremmo erò',
    )} ${inflectStems('invi', 'a eresti ereste')}
      ${inflectStems('sped', 'isce isca itemi iresti ireste')}
      ${inflectStems('prend riprend mett ten', 'ere erò erei eremmo eresti ereste ete')}
      tieni tiene tenga terresti mette metta occorre occorrono occorrerebbe occorrerebbero necessito
      scelgo opto vada vorrebbe vuole volevamo gradiremmo gradisco daresti dareste assaggiare chiedo
      chiederei richiedo andrebbe andrebbero aggiungerei aggiungiamo regalare interessano
      interesserebbe necessità voglia piacerebbero faresti fareste fammi fatemi`,
    past: `acquistato acquistati comprati comprate ordinati ricevuti arrivato arrivata arrivati
      arrivate regalato visto provato`,
    hesitation: 'probabilmente eventualmente valutando indeciso indecisa pensarci dovrei',
    other_time: 'ieri scorso scorsa futuro solitamente normalmente spesso',
    adjunct: 'dopo durante fra tra presso sotto tramite verso nella nei nelle sui sulle',
    article: 'quei quegli quell quest questi queste tuo tua tuoi tue suo sua suoi sue',
    filler: `lunedì martedì mercoledì giovedì venerdì sabato domenica weekend settimana stasera
      stamattina mattina pomeriggio domattina dopodomani prossimo presto urgente urgentemente
      velocemente assolutamente sicuramente semplicemente possibilmente direttamente nuovamente
      volentieri intanto infine proprio davvero quasi sempre qui qua così noi voi lei tu ce ve
      possiamo potremmo potrebbe riesci riuscite riesce riusciresti sarei cara caro signora ragazzi
      ragazze senta guarda ascolta domicilio indirizzo piacere chiedere vanno va avrei avremmo molto
      tanto infinite chiederti chiedervi chiederle chiedevo potessi poteste potesse grato grata
      gentile raga tesoro`,
  },
  functionWords: {
    please: 'favore perfavore xfavore pf pls cortesia piacere cortesemente gentilmente',
    need: 'serve servono bisogno occorre',
    copula: 'sono era erano',
    possessive: 'mio mia miei mie nostro nostra nostri nostre',
    clauseOpener: 'che perché poiché siccome quando appena come così',
    relative: 'che',
    condition: 'se',
    purpose: 'per',
    price: 'quanto prezzo prezzi costa costano preventivo',
    piece: 'pezzo pezzi pz unità',
    flavour: FLAVOURS,
  },
  contentWords: {
    praise: `${inflectStems(
      `bell bellissim buon buonissim ottim delizios splendid meraviglios fantastic stupend carin
        famos favolos squisit nuov fresc mitic solit matur`,
      'o a',
    )} bel bei eccellente artigianale`,
    container: `vasetto barattolo lattina sacco gomitolo matassa rocchetto bobina mazzo tavoletta
      vaschetta cartone tanica latta astuccio forma pagnotta panetto set kit foglio fiala porzione
      vaso vassoio cestino rete cespo bomboletta secchio bidone fusto cartuccia blister blocco risma
      rocca mazzetto testa cono coppetta brick boccia stecca balla fascina trancio retina
      vaschettina`,
    generic: `pianta piantina vino birra caffè tè formaggio libro gioco vinile profumo rullino
      pellicola`,
    variant: `nero/nera bianco/bianca rosso/rossa giallo/gialla grigio/grigia azzurro/azzurra
      dorato/dorata biondo/bionda blu verde viola rosa marrone beige xs xl xxl mini
      macinato/macinata intero/intera chiaro/chiara scuro/scura corto/corta lungo/lunga dolce
      piccante bio taglia misura colore fresco/fresca`,
    standalone: `${FLAVOURS} miele latte burro formaggio yogurt uova uovo caffè tè zucchero sale
      riso farina pane vino birra rum olio aceto senape rosa fiore cera argilla carbone lana tela
      legno cuoio cotone seta lino carta vetro candela sapone libro pianta cuscino telefono cane
      gatto giorno notte sera estate inverno natale mano viso corpo casa massaggio campione acqua
      amore viaggio`,
    accessory: 'custodia cover supporto caricatore detergente stampo',
    flavoured: `marmellata confettura composta gelatina salsa sciroppo succo nettare kombucha
      liquore yogurt gelato sorbetto granita tè tisana infuso`,
    cake: 'torta crostata ciambellone focaccia pizza',
    slice: 'pezzo porzione trancio fetta',
    produceUnit: `mazzo vaso cestino rete cespo sacco mazzetto testa retina`,
    pair: `forbici cesoie occhiali pantaloni scarpe stivali sandali guanti orecchini auricolari
      cuffie calze calzini ciabatte pantofole lacci solette bacchette`,
    animal: 'cane gatto gatta coniglio uccello cavallo pesce criceto',
    recipient: `madre mamma padre papà genitore sorella fratello moglie marito figlio figlia nipote
      nonno nonna zio zia suocera famiglia vicino amico amica collega ospite compleanno natale
      pasqua matrimonio festa colazione pranzo cena merenda lavoro ufficio scuola casa`,
  },
  synonyms: `uovo/uova lenzuolo/lenzuola sapone/saponetta cioccolato/cioccolata
    caricatore/caricabatterie maglietta/shirt marmellata/confettura decaffeinato/deca persona/pers`,
  encliticPattern: /(?:[mtcv]i|(?:[mtcv]e)?ne|(?<=r)le)$/,
  diminutives: [
    [/(?:in|ett)[oi]$/, 'o'],
    [/(?:in|ett)[ae]$/, 'a'],
  ],
};
