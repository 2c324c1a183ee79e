import type { Language } from '@shop/core/messages/languages';
import { joinParagraphs } from '@shop/core/messages/markup';

const INVITATION_BY_LANGUAGE: Record<Language, string> = {
  en: 'You’re invited to our shop. Send us this code on Signal:',
  es: 'Te invitamos a nuestra tienda. Envíanos este código por Signal:',
  fr: 'Nous vous invitons dans notre boutique. Envoyez-nous ce code sur Signal :',
  de: 'Eine Einladung in unseren Shop: Einfach diesen Code per Signal an uns senden:',
  it: 'Ti invitiamo nel nostro negozio. Inviaci questo codice su Signal:',
  'pt-BR': 'Convidamos você para a nossa loja. Envie este código para nós pelo Signal:',
};

interface Invitation {
  shopName: string;
  language: Language;
  code: string;
  link: string | null;
}

/** Returns the text that the owner shares with an invited person. */
export function formatInvitation({ shopName, language, code, link }: Invitation): string {
  return joinParagraphs(shopName, `${INVITATION_BY_LANGUAGE[language]} ${code}`, link);
}
