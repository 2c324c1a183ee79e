import { expect, test } from 'vitest';
import { formatChanges } from '../../../test/chatCatalogues.ts';
import { createCatalogueIndex } from './CatalogueIndex.ts';

const PRODUCT_NAMES = {
  en: [
    'Red mug',
    'Blue mug',
    'Red plate',
    'Tee, black, M',
    'Tee, black, L',
    'Tee, white, L',
    'Monstera',
    'Snake plant',
    'Rice 1 kg',
    'Cable 3m',
    'Cable 6m',
    'Teddy small',
    'Teddy large',
    'Propolis lip balm',
    'Ginger',
    'Strawberry jam',
    'Apricot jam',
  ],
  es: [
    'Queso de cabra',
    'Chorizo dulce',
    'Chorizo picante',
    'Lienzo 30x40',
    'Cerveza',
    'Gorra blanca',
  ],
  fr: ['Sécateur', 'Gourde 500 ml', 'Gourde 750 ml', 'Panier osier', 'Jus de pomme'],
  de: [
    'Sockenwolle grau',
    'Helm Größe M',
    'Helm Größe L',
    'Senf mittelscharf',
    'Erdbeermarmelade',
    'Aprikosenmarmelade',
  ],
  it: ['Teiera', 'Cover iPhone 15', 'Cover iPhone 14', 'Auricolari'],
  'pt-BR': ['Torta de limão', 'Caneca', 'Calça preta'],
};

function formatChangesInShop(text, language) {
  const products = PRODUCT_NAMES[language].map((name) => ({ id: name, name, category: null }));
  return formatChanges(text, language, { catalogue: createCatalogueIndex(products) });
}

test.each([
  ['en', 'Hi Sam 2 of those cute red mugs urgently', 'add 2 Red mug'],
  ['en', '2 monstera plants', 'add 2 Monstera'],
  ['es', '¿podría encargarles 2 cuñas de queso de cabra?', 'add 2 Queso de cabra'],
  ['fr', 'pourriez-vous m’expédier 2 briques de jus de pomme', 'add 2 Jus de pomme'],
  ['de', 'ich bräuchte dringend 4 Knäuel graue Sockenwolle', 'add 4 Sockenwolle grau'],
  ['it', 'volevo ordinarvi una delle vostre bellissime teiere', 'add 1 Teiera'],
  ['pt-BR', 'anota aí 2 canecas lindas', 'add 2 Caneca'],
])('skips the everyday %s words of %j', (language, text, expected) => {
  expect(formatChangesInShop(text, language)).toBe(expected);
});

test.each([
  ['en', '2 blue mugs and 1 red', 'add 2 Blue mug, add 1 Red mug'],
  ['en', '2 red and 3 blue mugs', 'add 2 Red mug, add 3 Blue mug'],
  ['en', 'a black tee in medium and one in large', 'add 1 Tee, black, M, add 1 Tee, black, L'],
  ['en', 'a strawberry and an apricot jam', 'add 1 Strawberry jam, add 1 Apricot jam'],
  [
    'de',
    'eine Erdbeer- und eine Aprikosenmarmelade',
    'add 1 Erdbeermarmelade, add 1 Aprikosenmarmelade',
  ],
  ['de', '3 Erdbeermarmeladen und 1 Aprikose', 'add 3 Erdbeermarmelade, add 1 Aprikosenmarmelade'],
  ['es', '3 chorizos, 2 dulces y 1 picante', 'add 2 Chorizo dulce, add 1 Chorizo picante'],
  ['de', 'einen Helm in M und einen in L', 'add 1 Helm Größe M, add 1 Helm Größe L'],
])('completes the omitted noun in the %s message %j', (language, text, expected) => {
  expect(formatChangesInShop(text, language)).toBe(expected);
});

test.each([
  ['1 blue mug and 1 white', 'add 1 Blue mug, add 1 Tee, white, L?'],
  ['1 strawberry jam and 2 apricots', 'add 1 Strawberry jam, add 2 Apricot jam?'],
])('asks about the second item of %j, which cannot share the noun', (text, expected) => {
  expect(formatChangesInShop(text, 'en')).toBe(expected);
});

test.each([
  ['en', 'tee, black, size L x2', 'add 2 Tee, black, L'],
  ['en', 'a big teddy', 'add 1 Teddy large'],
  ['en', 'two 3 metre cables', 'add 2 Cable 3m'],
  ['es', '2 lienzos de 30 x 40 cm', 'add 2 Lienzo 30x40'],
  ['es', '6 servezas', 'add 6 Cerveza'],
  ['fr', 'une gourde de 75 cl', 'add 1 Gourde 750 ml'],
  ['fr', '2 paniers en osier', 'add 2 Panier osier'],
  ['de', 'eine Tube Senf', 'add 1 Senf mittelscharf'],
  ['it', 'una cover per iPhone 15', 'add 1 Cover iPhone 15'],
  ['pt-BR', '1 tortinha de limão', 'add 1 Torta de limão'],
])('matches the name as the %s message %j writes it', (language, text, expected) => {
  expect(formatChangesInShop(text, language)).toBe(expected);
});

test.each([
  ['en', '3 kg of rice', 'add 3 Rice 1 kg'],
  ['en', '3 dozen red plates', 'add 36 Red plate'],
  ['en', 'two (2) red plates', 'add 2 Red plate'],
  ['en', 'I bought the blue mug last month, can I get 2 more?', 'add 2 Blue mug'],
  ['pt-BR', 'vinte e duas canecas', 'add 22 Caneca'],
])('reads the quantity of the %s message %j', (language, text, expected) => {
  expect(formatChangesInShop(text, language)).toBe(expected);
});

test.each([
  ['en', 'thanks for the 2 red mugs!'],
  ['en', 'the 2 red mugs are lovely'],
  ['en', 'I already have 2 red mugs'],
  ['en', 'have you posted the 2 red mugs?'],
  ['es', 'vi 3 gorras en otra tienda'],
  ['de', 'ich warte noch auf meine 6 Senf'],
  ['it', 'ottime le 2 teiere'],
])('changes nothing for the %s remark %j', (language, text) => {
  expect(formatChangesInShop(text, language)).toBe('');
});

test.each([
  ['en', '2 jars of propolis'],
  ['en', '2 ginger teas'],
  ['en', '2 rice cups'],
  ['en', 'that’s a beautiful red mug'],
  ['en', 'I need the red mug in 2 weeks'],
  ['en', 'I wanted 2 red mugs but changed my mind'],
  ['es', 'mi amiga encargó 2 gorras'],

  ['fr', 'elle a réservé 2 sécateurs'],
  ['fr', 'je voudrais faire aiguiser un sécateur'],
  ['de', 'ich nehme wahrscheinlich 2 Senf'],
  ['de', 'wir hatten 2 Senf'],
  ['it', 'prendo gli auricolari, un paio'],
  ['pt-BR', '2 calcinhas pretas'],
])('asks before acting on the %s message %j', (language, text) => {
  expect(formatChangesInShop(text, language)).toMatch(/^[^,]+\?$/);
});
