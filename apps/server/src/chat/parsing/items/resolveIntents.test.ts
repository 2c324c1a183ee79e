import { expect, test } from 'vitest';
import { formatChanges, parseTestMessage } from '../../../../test/chatCatalogues.ts';

test.each([
  ['en', '2 soaps please my mum adores them'],
  ['en', 'we are running low so 2 soaps'],
  ['en', 'I was wondering whether I could order 2 soaps'],
  ['en', '2 soaps if you’ve got any left'],
  ['en', '2 soaps please, I’ll get the soap tomorrow'],
  ['es', 'ponme 2 jabones que están buenísimos'],
  ['fr', '2 savons merci infiniment'],
  ['fr', 'ok on part sur 2 savons'],
  ['de', '2 Seifen vielen lieben Dank'],
  ['it', '2 saponi grazie infinite'],
  ['pt-BR', 'adoraria 2 sabonetes pfv'],
])('orders without a question for the %s message %j', (language, text) => {
  expect(formatChanges(text, language)).toBe('add 2 soap');
});

test.each([
  ['en', 'maybe 2 soaps and a candle'],
  ['en', '3 soaps and a candle were in the parcel'],
  ['en', 'Last time I ordered:\n2 soaps\n1 candle'],
  ['en', '2 soaps and 1 candle, how much would that be?'],
  ['en', 'I’ll take 2 soaps if they’re vegan'],
  ['en', '2 soaps or a candle'],
  ['en', 'I’ll come get the 2 soaps tomorrow'],
  ['en', 'would you do 10 soaps for £30?'],
  ['en', 'will one candle do?'],
  ['en', 'can I take a candle on the bus?'],
  ['en', 'can you post the candle or is it collection only'],
  ['en', 'put the soap on my beard yesterday, unreal'],
  ['es', 'igual cojo un jabón el finde, ya veré'],
  ['es', 'qué lleva el jabón'],
  ['fr', 'le savon, c’est une cure de 3 semaines ?'],
  ['fr', '2 savons c’est pour combien de personnes'],
  ['fr', '2 savons c’est pour 2 personnes ?'],
  ['de', 'kann ich eine Kerze mit ins Flugzeug nehmen?'],
  ['de', '2 Seifen und 1 Kerze bitte entfernen'],
  ['de', 'ich schicke 2 Seifen zurück'],
  ['de', 'ich hatte die Seife bestellt und 3 bekommen'],
  ['de', 'ich überlege, 2 Seifen zu kaufen'],
  ['it', 'un sapone basta per 3 persone'],
  ['it', 'prima o poi provo il sapone'],
  ['it', 'i 3 saponi di sabato sono ancora bellissimi'],
  ['pt-BR', 'posso levar uma vela no avião?'],
])('adds nothing without a question for the %s message %j', (language, text) => {
  expect(parseTestMessage(text, language).changes).not.toContainEqual(
    expect.objectContaining({ operation: 'add', isUncertain: false }),
  );
});
