import type { MappedField } from './ColumnMapping.ts';

// Each list covers English, Spanish, French, German, Italian and Portuguese, without accents.
const NAME =
  'name|title|nombre|titulo|nom|titre|libelle|designation|bezeichnung|titel|nome|titolo|denominazione';
const PRODUCT =
  'products?|items?|articles?|productos?|articulos?|produits?|produkte?|artikel|prodott[oi]|articol[oi]|produtos?|artigos?';
const PRICE = 'prices?|precios?|prix|tarif|\\w*preise?|prezz[oi]|precos?|pvp|msrp|rrp|uvp|vk';
const STOCK =
  'stocks?|inventory|on hand|existencias?|inventario|\\w*bestand|lager|vorrat|giacenza|scorte|magazzino|estoque';
const QUANTITY =
  'quantity|qty|cantidad|unidades|quantite|qte|menge|anzahl|stuckzahl|quantita|qta|quantidade|qtde?';
const DESCRIPTION =
  'description|desc|descripcion|descriptif|\\w*beschreibung|descrizione|descricao';
const CATEGORY = 'category|categories?|categorias?|kategorien?|warengruppe';
const OF = '(?: (?:of|de|del|du|do|dell|de l))?';
const PRODUCT_CODE = 'id|sku|code|number|no|nr|ref';

const NOT_SELLING_PRICE =
  'sale|special|compare|wholesale|cost|purchase|supplier|old|total|date|show|measure|currency|type|id|oferta|rebajado|compra|costo|coste|promo|promocional|achat|ek|einkaufspreis|angebotspreis|gesamtpreis|offerta|acquisto|custo';
const NOT_STOCK_COUNT =
  'alert|low|min|minimal|minimum|minimo|mindestbestand|max|maximum|track|tracker|policy|management|manage|status|when|out|value|code|number|no|id|price|time';

function matchWhole(words: string): RegExp {
  return new RegExp(`^(?:${words})$`);
}

function matchWord(words: string, excludedWords: string): RegExp {
  return new RegExp(`^(?!.*\\b(?:${excludedWords})\\b).*\\b(?:${words})\\b`);
}

/** Patterns for a normalized header, best first. Fields take their column in this order. */
export const PATTERNS_BY_FIELD: Record<MappedField, RegExp[]> = {
  price: [
    matchWhole(`(?:regular|regularer|variant|selling) (?:${PRICE})`),
    matchWhole(
      `(?:${PRICE}) (?:normal|regulier|di listino|de venta|de vente|di vendita|de venda)|verkaufspreis`,
    ),
    matchWhole('new price'),
    matchWhole(PRICE),
    matchWhole('retail price'),
    matchWord(
      `(?:${PRICE}) .*(?:incl?|inkl|included|ttc|brutto|con iva)|bruttopreis|gross price`,
      NOT_SELLING_PRICE,
    ),
    matchWord(PRICE, NOT_SELLING_PRICE),
    matchWhole(
      'sale price|(?:unit )?cost|amount|rate|each|importe|valor|costo|coste|montant|pu(?: ht| ttc)?|betrag|importo',
    ),
  ],
  stock: [
    matchWhole(`(?:variant )?(?:${STOCK}) (?:${QUANTITY})|new quantity.*`),
    matchWhole(`(?:in |en )?(?:${STOCK})`),
    matchWhole(QUANTITY),
    matchWord(`${STOCK}|${QUANTITY}`, NOT_STOCK_COUNT),
    matchWhole('available|units|count|disponibles?|verfugbar|disponibilita|disponivel'),
  ],
  name: [
    matchWhole(`(?:${PRODUCT}) ?(?:${NAME})|(?:${NAME})${OF} ?(?:${PRODUCT})`),
    matchWhole(NAME),
    matchWhole(`${PRODUCT}|service|dish|goods|ware`),
    matchWord(
      NAME,
      `option\\d?|attribute|variation|variant|seo|meta|supplier|vendor|brand|shop|file|download|image|${CATEGORY}`,
    ),
    matchWhole(`(?:(?:${PRODUCT}) )?(?:${DESCRIPTION})`),
  ],
  description: [
    matchWhole(`(?:(?:${PRODUCT}|long) )?(?:${DESCRIPTION})|body(?: html)?`),
    matchWord(DESCRIPTION, 'seo|meta|link|image'),
    matchWhole('summary|details?|detalles?|dettagli|detalhes'),
  ],
  category: [
    matchWhole(`(?:${CATEGORY})(?: name)?`),
    matchWhole(
      '(?:product )?type|group|section|department|collection|tipo|familia|famille|rayon|gruppe|reparto|grupo',
    ),
    matchWord(CATEGORY, `google|tax|${PRODUCT_CODE}`),
  ],
  variant: [matchWhole('(?:variation|variant)(?: name| title)?|variante|variacao|declinaison')],
};

/** Columns that the owner does not map, but that say how to read the mapped ones. */
export const PATTERN_BY_AUXILIARY_COLUMN = {
  option: matchWhole('option ?\\d(?: value)?|option value \\d'),
  attribute: matchWhole(
    'size|colou?r|flavou?r|pack|tamano|talla|taille|couleur|grosse|farbe|taglia|formato|colore|tamanho|cor',
  ),
  handle: matchWhole('(?:url )?handle(?: id)?'),
  identifier: matchWhole('id|sku|ugs|artikelnummer'),
  parent: matchWhole('parent(?: id| sku)?|superior|ubergeordnetes produkt|genitore|ascendente'),
  productType: matchWhole('(?:product )?type|typ|tipo'),
  stockTracker: matchWhole('(?:variant )?inventory (?:tracker|management)'),
  currency: matchWhole(
    '(?:price (?:money )?)?currency(?: code)?|moneda|devise|wahrung|valuta|moeda',
  ),
  hidden: matchWhole('(?:is )?hidden|oculto|masque|versteckt|nascosto'),
  archived: matchWhole('archived'),
  published: matchWhole(
    'published(?: on online store)?|status|active|visible|(?:catalog )?visibility(?: in catalog)?|publicado|publie|veroffentlicht|pubblicato',
  ),
};
export type AuxiliaryColumn = keyof typeof PATTERN_BY_AUXILIARY_COLUMN;
