import { COMMAND_WORDS } from '@shop/core/messages/chat/commandWords';
import { LANGUAGES } from '@shop/core/messages/languages';
import { describe, expect, test } from 'vitest';
import { formatChanges, parseTestMessage } from '../../../test/chatCatalogues.ts';

test.each([
  ['es', 'Hola, buenas! Quisiera dos jabones y una vela, por favor', 'add 2 soap, add 1 candle'],
  ['es', 'me pones 3 frascos de aceite de lavanda de 30ml porfa', 'add 3 lavender30'],
  ['es', '¿Me puedes mandar un té de jengibre y limón?', 'add 1 tea'],
  ['es', 'media docena de velas de cera', 'add 6 candle'],
  ['es', '2 balsamos para dormir', 'add 2 balm'],
  ['es', 'ya no quiero el jabón', 'remove all soap'],
  ['es', 'mejor que sean 3 velas', 'set 3 candle'],
  ['es', '¿cuánto cuestan 2 velas?', ''],
  [
    'fr',
    'Bonjour, je voudrais commander deux savons et une bougie, s’il vous plaît',
    'add 2 soap, add 1 candle',
  ],
  ['fr', 'jaimerais 3 flacons dhuile de lavande en 30 ml svp', 'add 3 lavender30'],
  ['fr', 'Est-ce que je peux avoir 2 thés gingembre et citron ?', 'add 2 tea'],
  ['fr', 'je prends l’huile de rose musquee', 'add 1 rosehip'],
  ['fr', 'je ne veux plus le savon', 'remove all soap'],
  ['fr', 'je voudrais des bougies', 'add ? candle'],
  ['fr', 'vous avez 2 bougies ?', ''],
  ['de', 'Hallo, ich hätte gerne zwei Seifen und eine Kerze. Danke!', 'add 2 soap, add 1 candle'],
  ['de', 'bitte dreimal Lavendeloel 30ml', 'add 3 lavender30'],
  ['de', '2 Stk. Teebaum Öl und fuenf Flaschen Hagebutte', 'add 2 teatree, add 5 rosehip'],
  ['de', 'Kann ich 2 Omega 3 Kapseln bestellen?', 'add 2 omega'],
  ['de', 'die Seife bitte entfernen', 'remove all soap'],
  ['de', 'doch keine Kerze', 'remove all candle'],
  ['de', 'Was kosten 2 Kerzen?', ''],
  ['it', 'Buongiorno, vorrei due saponi e una candela, grazie', 'add 2 soap, add 1 candle'],
  ['it', 'mi mandi 3 oli di lavanda da 30 ml?', 'add 3 lavender30'],
  ['it', 'un paio di te zenzero e limone', 'add 2 tea'],
  ['it', '2 creme vitamina e e 1 sapone', 'add 2 vitamin, add 1 soap'],
  ['it', 'non voglio più il sapone', 'remove all soap'],
  ['it', 'quanto costano 2 candele?', ''],
  [
    'pt-BR',
    'Oi, tudo bem? Queria dois sabonetes e uma vela, por favor',
    'add 2 soap, add 1 candle',
  ],
  ['pt-BR', 'me ve 3 oleos de lavanda de 30ml pfv', 'add 3 lavender30'],
  ['pt-BR', 'vou querer duas caixas do cha de gengibre e limao', 'add 2 tea'],
  ['pt-BR', 'coloca mais uma vela no carrinho', 'add 1 candle'],
  ['pt-BR', 'não quero mais o sabonete', 'remove all soap'],
  ['pt-BR', 'quanto custam 2 velas?', ''],
])('reads the %s message %j', (language, text, expected) => {
  expect(formatChanges(text, language)).toBe(expected);
});

test.each([
  ['en', 'Can I see the menu please?', 'menu'],
  ['en', 'chekout', 'checkout'],
  ['en', 'I’ve paid', 'paid'],
  ['en', 'do you ship to Canada?', 'delivery'],
  ['en', 'same as last time please', 'repeat'],
  ['en', 'can I talk to a real person', 'human'],
  ['es', 'ya he pagado', 'paid'],
  ['es', '¿Dónde está mi pedido?', 'status'],
  ['es', '¿la lavanda sirve para la ansiedad?', 'health'],
  ['fr', 'c’est combien la livraison ?', 'delivery'],
  ['fr', 'la même chose que la dernière fois', 'repeat'],
  ['fr', 'j’ai déjà payé', 'paid'],
  ['de', 'Ich habe gerade überwiesen', 'paid'],
  ['de', 'Kann ich das zurückgeben?', 'returns'],
  ['de', 'zur Kasse bitte', 'checkout'],
  ['it', 'come l’ultima volta', 'repeat'],
  ['it', 'si può usare in gravidanza?', 'health'],
  ['pt-BR', 'já fiz o pix', 'paid'],
  ['pt-BR', 'qual o valor do frete?', 'delivery'],
])('finds the command of the %s message %j', (language, text, expected) => {
  expect(parseTestMessage(text, language).commands[0]).toBe(expected);
});

describe.each(LANGUAGES)('with replies in %s', (language) => {
  const commands = ['menu', 'more', 'cart', 'status', 'pay', 'cancel', 'help', 'human', 'language'];

  test.each([...new Set([language, 'en'])])('accepts the %s command words', (wordLanguage) => {
    const words = commands.map((command) => COMMAND_WORDS[wordLanguage][command]);

    expect(words.map((word) => parseTestMessage(word, language).commands[0])).toEqual(commands);
  });

  test('accepts its words for yes and no', () => {
    const { yes, no } = COMMAND_WORDS[language];

    expect([yes, no].map((word) => parseTestMessage(word, language).answer)).toEqual(['yes', 'no']);
  });
});
