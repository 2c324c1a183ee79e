import type { Vocabulary } from './Vocabulary.ts';
import { inflectStems } from './wordLists.ts';

export const italianVocabulary: Vocabulary = {
  requestVerbs: `${inflectStems(
    'mand prepar prenot ordin compr acquist riserv port procur consegn incart',
    'o i iamo ate are ami erei eresti ereste eremmo erò',
  )} ${inflectStems('invi', 'a arci atemi ateci eresti ereste')}
    ${inflectStems('sped', 'isce iscimi itemi irci iresti ireste')}
    ${inflectStems('prend mett ten', 'erne ermi erò erei eremmo eresti ereste ete etemi')}
    tieni tienimi tiene occorre occorrono occorrerebbe occorrerebbero necessito scelgo opto vada
    vorrebbe vuole volevamo gradiremmo daresti dareste assaggiare chiedo chiederei richiedo segna
    segnami segnate andrebbe andrebbero aggiungerei aggiungiamo regalare riordinare ricomprare
    interessano necessità`,
  needVerbs: 'serve servono bisogno occorre',
  pleaseWords: 'favore perfavore xfavore cortesia piacere cortesemente gentilmente',
  pastVerbs: `acquistato acquistati comprati comprate ordinati ricevuti arrivato
    arrivata arrivati arrivate regalato`,
  hedges: `ieri scorso scorsa probabilmente eventualmente futuro solitamente normalmente spesso
    quasi valutando`,
  neutralWords: `lunedì martedì mercoledì giovedì venerdì sabato domenica weekend settimana stasera
    stamattina mattina pomeriggio dopodomani prossimo presto urgente urgentemente velocemente
    assolutamente sicuramente semplicemente possibilmente direttamente nuovamente volentieri
    intanto infine proprio davvero qui qua così noi voi lei ce ve possiamo potremmo potrebbe
    riesci riuscite riesce sarei cara caro signora ragazzi ragazze senta guarda ascolta domicilio
    solito indirizzo piacere chiedere vanno va avrei molto tanto`,
  praiseWords: `${inflectStems(
    `bell bellissim buon buonissim ottim delizios splendid meraviglios fantastic stupend carin
      famos favolos squisit nuov fresc mitic tu su`,
    'o a',
  )} bel bei quei quegli questi queste tuoi eccellente artigianale`,
  containers: `gomitolo matassa rocchetto bobina mazzo tavoletta vaschetta cartone tanica latta
    astuccio forma pagnotta panetto set kit foglio fiala porzione`,
  foodContainers: 'vasetto barattolo lattina vaschetta mazzo sacco',
  genericNouns: 'pianta piantina vino birra caffè tè formaggio libro gioco stampa vinile profumo',
  variants: `nero/nera bianco/bianca rosso/rossa giallo/gialla grigio/grigia azzurro/azzurra
    dorato/dorata biondo/bionda blu verde viola marrone beige xs xl xxl macinato/macinata
    intero/intera chiaro/chiara scuro/scura corto/corta lungo/lunga dolce piccante bio taglia
    misura colore`,
  nounSynonyms: `uovo/uova lenzuolo/lenzuola sapone/saponetta cioccolato/cioccolata
    caricatore/caricabatterie maglietta/shirt`,
  homophones: 'k/ch k/c q/cq',
  copulas: `sono era erano`,
  possessives: 'mio mia miei mie',
  encliticPattern: /(?:[mtcv]i|(?:[mtcv]e)?ne)$/,
  diminutives: [
    [/(?:in|ett)[oi]$/, 'o'],
    [/(?:in|ett)[ae]$/, 'a'],
  ],
};
