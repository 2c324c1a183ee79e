import { CHECK_SCOPES, CHECK_TYPES } from '@shop/core/api/checks';
import type { Product } from '@shop/core/api/products';
import type { Language } from '@shop/core/messages/languages';
import { splitWords } from '@shop/core/text/normalizeText';
import { sortBy, uniq } from 'es-toolkit/array';
import { z } from 'zod';
import type { OnDeviceLanguageModel } from '../../platform/onDeviceAi.ts';
import { getDefaultCheckMessage } from '../checks/checkTypes.ts';
import type { CheckFormValues } from '../checks/useCheckForm.ts';

// These limits keep a request and its reply within the model's context of about 4,096 tokens.
export const MAX_RULES_LENGTH = 1000;
const MAX_LISTED_PRODUCT_COUNT = 60;
const MAX_PRODUCT_LINE_LENGTH = 90;
const MAX_DRAFT_COUNT = 8;

type CatalogueProduct = Pick<Product, 'id' | 'name' | 'category'>;

const generatedCheckSchema = z
  .object({
    type: z.enum(CHECK_TYPES),
    message: z.string(),
    providerUrl: z.string(),
    scope: z.enum(CHECK_SCOPES),
    productNumbers: z.array(z.number()),
    categories: z.array(z.string()),
  })
  .meta({ title: 'Check' });
type GeneratedCheck = z.infer<typeof generatedCheckSchema>;

const outputSchema = z
  .object({ checks: z.array(generatedCheckSchema) })
  .meta({ title: 'CheckList' });

const INSTRUCTIONS = `You turn a shop owner's rules into checks that customers pass before they buy. Draft one check for each rule, and none for anything else.
type: "age" for a minimum age, "agreement" for terms to accept, "licence" for a professional or trade licence, "id_link" for identity verification.
message: one or two short sentences to the customer, in the given language. For "age" and "agreement", end with a question to which "yes" means that they may buy.
providerUrl: for "id_link", the link in the rules; otherwise empty.
scope: "products" when the rule names products or a category, otherwise "shop".
productNumbers: the numbers of the listed products that the rule names.
categories: the categories, shown in brackets, that the rule covers as a whole.`;

export interface DraftRequest {
  rules: string;
  products: CatalogueProduct[];
  language: Language;
}

/** Selects up to `MAX_LISTED_PRODUCT_COUNT` products that share the most words with the rules. */
function selectListedProducts({ rules, products }: DraftRequest): CatalogueProduct[] {
  const ruleWords = splitWords(rules);
  const countSharedWords = ({ name, category }: CatalogueProduct): number =>
    splitWords(`${name} ${category ?? ''}`).filter(
      (word) => word.length > 2 && ruleWords.some((ruleWord) => ruleWord.startsWith(word)),
    ).length;
  const scoredProducts = products.map((product) => ({ product, score: countSharedWords(product) }));
  return sortBy(scoredProducts, [({ score }) => -score])
    .slice(0, MAX_LISTED_PRODUCT_COUNT)
    .map(({ product }) => product);
}

function formatPrompt(
  { rules, language }: DraftRequest,
  listedProducts: CatalogueProduct[],
): string {
  const productLines = listedProducts.map(({ name, category }, index) =>
    `${index + 1}. ${category ? `[${category}] ` : ''}${name}`
      .replace(/\s+/g, ' ')
      .slice(0, MAX_PRODUCT_LINE_LENGTH),
  );
  return `Language: ${language}\n\nProducts:\n${productLines.join('\n')}\n\nRules:\n${rules}`;
}

/** Keeps only products that exist and a link that the owner typed, since the model can invent both. */
function createDraft(
  { type, message, providerUrl, scope, productNumbers, categories }: GeneratedCheck,
  { rules, products, language }: DraftRequest,
  listedProducts: CatalogueProduct[],
): CheckFormValues {
  const selectedProducts = [
    ...productNumbers.flatMap((number) => listedProducts[number - 1] ?? []),
    ...products.filter(({ category }) => category !== null && categories.includes(category)),
  ];
  return {
    type,
    message: message.trim() || getDefaultCheckMessage(type, language),
    providerUrl: rules.includes(providerUrl) ? providerUrl : '',
    scope,
    productIds: uniq(selectedProducts.map((product) => product.id)).sort(),
    enabled: true,
  };
}

/** Drafts checks from `request.rules`. Rejects when the model fails or its output violates the schema. */
export async function draftChecks(
  languageModel: OnDeviceLanguageModel,
  request: DraftRequest,
): Promise<CheckFormValues[]> {
  const listedProducts = selectListedProducts(request);
  const outputText = await languageModel.generateJson({
    instructions: INSTRUCTIONS,
    prompt: formatPrompt(request, listedProducts),
    schema: z.toJSONSchema(outputSchema),
  });
  const { checks } = outputSchema.parse(JSON.parse(outputText));
  return checks
    .slice(0, MAX_DRAFT_COUNT)
    .map((check) => createDraft(check, request, listedProducts));
}
