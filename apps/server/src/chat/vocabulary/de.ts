import type { Vocabulary } from './Vocabulary.ts';
import { inflectStems } from './wordLists.ts';

export const germanVocabulary: Vocabulary = {
  requestVerbs: `${inflectStems('pack bring reservier notier besorg wähl wünsch', 'e en st')} packt
    bring bringt reservier legst legt hätten nähme nehmt benötigt braucht bräucht bestell kauf
    vorbestellen mitbestellen mitbringen vorbeibringen mitschicken rüberschicken zukommen
    beiseitelegen beiseite bereitlegen weglegen aufheben vormerken fertigmachen erwerben testen
    entschieden entscheide dazulegen dazupacken beilegen mitliefern bekomm eintragen aufschreiben
    dazubestellen`,
  needVerbs: 'brauche brauch brauchen benötige',
  pleaseWords: 'bitte gern gerne',
  pastVerbs: 'erhalten angekommen geliefert geschenkt kam kamen',
  hedges: `gestern vorgestern neulich wahrscheinlich vermutlich womöglich möglicherweise evtl vllt
    irgendwann künftig normalerweise meistens immer oft fast beinahe angenommen hat`,
  neutralWords: `Montag Dienstag Mittwoch Donnerstag Freitag Samstag Sonntag Wochenende Woche
    übermorgen früh Vormittag Mittag Nachmittag nächsten kommenden am bald dringend sofort zeitnah
    schnellstmöglich baldmöglichst möglichst unbedingt erst erstmal zunächst zuerst zusätzlich
    ebenfalls ebenso erneut direkt verbindlich hiermit hier nun halt eben denn wohl echt wirklich
    natürlich definitiv endlich spontan lassen dir dich i Frau Herr ihr lieb liebe Leute zusammen
    folgende Artikel freundlicherweise netterweise liebsten besten bitteschön an Adresse bekannte
    übliche verpackt fragen tät`,
  praiseWords: `schön wunderschön toll lecker hübsch niedlich herrlich wunderbar fantastisch köstlich
    klasse gut neu frisch berühmt nett handgemacht selbstgemacht hausgemacht dein`,
  containers: `Knäuel Strang Spule Bund Strauß Laib Tafel Riegel Becher Schale Topf Karton Paket
    Pack Box Set Satz Bogen Kanister Eimer Portion Einheit`,
  foodContainers: 'Glas Dose Becher Schale Bund Strauß Sack',
  genericNouns: 'Pflanze Wein Bier Kaffee Tee Käse Buch Spiel Druck Platte Bohne Parfüm',
  variants: `schwarz weiß rot blau grün gelb rosa pink lila braun grau beige gold silber türkis
    dunkelblau hellblau natur xs xl xxl gemahlen ganz ganze Bohne Bohnen geschnitten lose bio hell
    dunkel/dunkle mild scharf trocken cremig flüssig liniert kariert blanko Groesse Farbe`,
  nounSynonyms: `Schokolade/Schoko Pullover/Pulli Kaktus/Kakteen Kugelschreiber/Kuli`,
  homophones: 'f/ph k/ck z/tz i/ie',
  copulas: `ist sind schmeckt schmecken riecht riechen`,
  possessives: 'mein meine meinen meiner',
  diminutives: [],
};
