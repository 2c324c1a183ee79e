import type { Language } from '../languages.ts';
import { formatBold } from '../markup.ts';

export type CommandName =
  | 'menu'
  | 'more'
  | 'add'
  | 'cart'
  | 'checkout'
  | 'status'
  | 'pay'
  | 'cancel'
  | 'help'
  | 'human'
  | 'language'
  | 'yes'
  | 'no'
  | 'none';

/** The words that messages tell a customer to reply. The chat's parser accepts each of them. */
export const COMMAND_WORDS: Record<Language, Record<CommandName, string>> = {
  en: {
    menu: 'menu',
    more: 'more',
    add: 'add',
    cart: 'cart',
    checkout: 'checkout',
    status: 'status',
    pay: 'pay',
    cancel: 'cancel',
    help: 'help',
    human: 'human',
    language: 'language',
    yes: 'yes',
    no: 'no',
    none: 'none',
  },
  es: {
    menu: 'menú',
    more: 'más',
    add: 'añadir',
    cart: 'carrito',
    checkout: 'finalizar',
    status: 'estado',
    pay: 'pagar',
    cancel: 'cancelar',
    help: 'ayuda',
    human: 'persona',
    language: 'idioma',
    yes: 'sí',
    no: 'no',
    none: 'ninguno',
  },
  fr: {
    menu: 'menu',
    more: 'suite',
    add: 'ajouter',
    cart: 'panier',
    checkout: 'commander',
    status: 'suivi',
    pay: 'payer',
    cancel: 'annuler',
    help: 'aide',
    human: 'humain',
    language: 'langue',
    yes: 'oui',
    no: 'non',
    none: 'aucun',
  },
  de: {
    menu: 'Menü',
    more: 'mehr',
    add: 'hinzufügen',
    cart: 'Warenkorb',
    checkout: 'Kasse',
    status: 'Status',
    pay: 'bezahlen',
    cancel: 'abbrechen',
    help: 'Hilfe',
    human: 'Mensch',
    language: 'Sprache',
    yes: 'ja',
    no: 'nein',
    none: 'keine',
  },
  it: {
    menu: 'menu',
    more: 'altro',
    add: 'aggiungi',
    cart: 'carrello',
    checkout: 'ordina',
    status: 'stato',
    pay: 'paga',
    cancel: 'annulla',
    help: 'aiuto',
    human: 'operatore',
    language: 'lingua',
    yes: 'sì',
    no: 'no',
    none: 'nessuno',
  },
  'pt-BR': {
    menu: 'menu',
    more: 'mais',
    add: 'adicionar',
    cart: 'carrinho',
    checkout: 'finalizar',
    status: 'status',
    pay: 'pagar',
    cancel: 'cancelar',
    help: 'ajuda',
    human: 'atendente',
    language: 'idioma',
    yes: 'sim',
    no: 'não',
    none: 'nenhum',
  },
};

/** Returns a function that formats a command word of `language` in bold. */
export function createCommandFormatter(language: Language): (name: CommandName) => string {
  return (name) => formatBold(COMMAND_WORDS[language][name]);
}
