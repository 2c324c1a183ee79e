import { inflectStems, type Vocabulary } from './Vocabulary.ts';

const FLAVOURS = `Schokolade Kakao Pfeffer Vanille Zimt Ingwer Knoblauch Hafer Olive Karamell Orange
  Zitrone Apfel Birne Banane Kirsche Erdbeere Himbeere Heidelbeere Pfirsich Pflaume Aprikose Mango
  Feige Traube Melone Ananas Kokos Avocado Mandel Walnuss Haselnuss Pistazie Karotte Tomate
  Kartoffel Zwiebel Kürbis Gurke Spinat Mais Pilz Trüffel Schinken Lamm Rind Huhn Ente Fisch Lachs
  Thunfisch`;

export const germanVocabulary: Vocabulary = {
  tags: {
    want: `${inflectStems('pack bring reservier notier besorg wähl wünsch gönn stell', 'e en st')}
      ${inflectStems(
        'vor mit vorbei rüber dazu bei bereit weg zurück beiseite zu ein',
        'bestellen bringen schicken legen stellen packen liefern senden zubestellen zuschicken zulegen zusenden',
      )}
      packt stell stellt notier besorg bring bringt reservier reserviert legst legt nähme nehmt
      benötigt braucht bräucht bestell kauf zukommen beiseite aufheben vormerken fertigmachen
      erwerben testen entschieden entscheide bekomm eintragen aufschreiben vorbereiten richten`,
    past: 'erhalten angekommen geliefert geschenkt kam kamen gesehen probiert geholt',
    hesitation: `wahrscheinlich vermutlich womöglich möglicherweise evtl vllt angenommen überlegen
      sollte`,
    other_time: `gestern vorgestern neulich irgendwann künftig normalerweise meistens immer oft
      täglich`,
    adjunct:
      'ab am an ans aufs beim fürs hinter ins neben per pro unter vor während wegen zwischen',
    article: 'des dieser diesem dein deine deinen deinem deiner Ihren Ihrer',
    filler: `Montag Dienstag Mittwoch Donnerstag Freitag Samstag Sonntag Wochenende Woche übermorgen
      früh Vormittag Mittag Nachmittag nächsten kommenden bald dringend sofort zeitnah kurz
      schnellstmöglich baldmöglichst möglichst unbedingt erst erstmal zunächst zuerst zusätzlich
      ebenfalls ebenso erneut direkt verbindlich hiermit hier da nun halt eben denn wohl echt fast
      wirklich natürlich definitiv endlich spontan lassen dir dich i Frau Herr lieb liebe lieben
      Leute zusammen folgende Artikel freundlicherweise netterweise liebsten besten vielen
      herzlichen bitteschön Adresse verpackt fragen tät würdest würdet könntet magst nett toll
      vorbei rüber hin her bereit kannste freuen freundlich`,
  },
  functionWords: {
    please: 'bitte gern gerne',
    need: 'brauche brauch brauchen benötige',
    copula: 'ist sind schmeckt schmecken riecht riechen',
    possessive: 'mein meine meinen meiner unser unsere unseren',
    clauseOpener: 'weil da denn dass damit sobald obwohl',
    relative: 'welcher welche welches',
    condition: 'wenn falls sofern ob',
    purpose: 'für',
    price: 'viel wieviel teuer Preis Preise kostet kosten',
    piece: 'Stück Stk St',
    flavour: `${FLAVOURS} Erdbeer Himbeer Heidelbeer Kirsch`,
  },
  contentWords: {
    praise: `schön wunderschön toll lecker hübsch niedlich herrlich wunderbar fantastisch köstlich
      klasse gut neu frisch berühmt nett handgemacht selbstgemacht hausgemacht üblich reif`,
    container: `Glas Dose Sack Knäuel Strang Spule Bund Strauß Laib Tafel Riegel Becher Schale Topf
      Karton Paket Pack Box Set Satz Bogen Kanister Eimer Portion Einheit Netz Kopf Schälchen
      Sprühdose Spraydose Kartusche Patrone Ampulle Block Bündel Stange Ballen Kugel Kone Blister
      Gebinde Töpfchen Säckchen Kännchen Knolle Streifen Blatt`,
    generic: `Pflanze Wein Bier Kaffee Tee Käse Buch Spiel Platte Bohne Parfüm Film`,
    variant: `schwarz weiß rot blau grün gelb rosa pink lila braun grau beige gold silber türkis
      dunkelblau hellblau natur xs xl xxl mini gemahlen ganz ganze Bohne Bohnen geschnitten lose bio
      hell dunkel/dunkle mild scharf trocken cremig flüssig liniert kariert blanko Groesse Farbe
      frisch`,
    standalone: `${FLAVOURS} Honig Milch Butter Sahne Käse Joghurt Eier Kaffee Tee Zucker Salz Reis
      Mehl Brot Wein Bier Rum Öl Essig Senf Rose Blume Bienenwachs Wachs Kohle Wolle Stoff Holz
      Leder Baumwolle Seide Leinen Papier Kerze Seife Kuchen Buch Pflanze Kissen Handy Fahrrad Hund
      Katze Tag Nacht Abend Sommer Winter Weihnachten Hand Gesicht Körper Baby Haus Massage Probe
      Wasser Reise Zeit`,
    accessory: 'Hülle Etui Halter Ständer Reiniger Öffner Spender Korb Messer',
    flavoured: `Marmelade Konfitüre Gelee Aufstrich Mus Chutney Soße Sauce Sirup Saft Nektar Schorle
      Limonade Likör Joghurt Eis Sorbet Tee`,
    cake: 'Kuchen Torte Strudel Quiche Pizza',
    slice: 'Stück Portion Schnitte',
    produceUnit: `Bund Strauß Topf Netz Kopf Schale Sack Bündel Knolle Stange`,
    pair: `Schuhe Stiefel Sandalen Handschuhe Ohrringe Kopfhörer Socken Strümpfe Stulpen Pantoffeln
      Stecker Creolen Sneaker Senkel`,
    animal: 'Hund Katze Kater Kaninchen Vogel Pferd Fisch Hamster',
    recipient: `Mutter Mama Vater Papa Eltern Schwester Bruder Frau Mann Freund Freundin Sohn
      Tochter Kind Nichte Neffe Enkel Oma Opa Tante Onkel Familie Nachbar Nachbarin Kollege Kollegin
      Gast Geburtstag Weihnachten Ostern Hochzeit Feier Frühstück Arbeit Büro Schule zuhause
      unterwegs`,
  },
  synonyms: `Schokolade/Schoko Pullover/Pulli Kaktus/Kakteen Kugelschreiber/Kuli Brezel/Breze
    Person/Pers`,
  diminutives: [],
};
