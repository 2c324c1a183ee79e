import type { CheckType } from '@shop/core/api/checks';
import type { CheckTemplateName } from '@shop/core/messages/checks/CheckMessages';
import { getCheckMessages } from '@shop/core/messages/checks/getCheckMessages';
import type { Language } from '@shop/core/messages/languages';
import type { LucideIcon } from 'lucide-react-native';
import Cake from 'lucide-react-native/icons/cake';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import IdCard from 'lucide-react-native/icons/id-card';
import ScanFace from 'lucide-react-native/icons/scan-face';

interface CheckTypeDefinition {
  label: string;
  icon: LucideIcon;
  /** Tells the owner how a customer passes. */
  description: string;
  templates: { name: CheckTemplateName; label: string }[];
}

export interface CheckTemplate {
  label: string;
  message: string;
}

export const CHECK_TYPE_DEFINITIONS: Record<CheckType, CheckTypeDefinition> = {
  age: {
    label: 'Age',
    icon: Cake,
    description: 'The customer passes by replying yes.',
    templates: [
      { name: 'age18', label: '18 or older' },
      { name: 'age21', label: '21 or older' },
    ],
  },
  agreement: {
    label: 'Agreement',
    icon: FilePenLine,
    description: 'The customer passes by replying yes.',
    templates: [
      { name: 'terms', label: 'Terms of sale' },
      { name: 'externalUse', label: 'External use' },
    ],
  },
  licence: {
    label: 'Licence',
    icon: IdCard,
    description: 'You approve each licence in your Inbox.',
    templates: [
      { name: 'medicalLicence', label: 'Medical' },
      { name: 'tradeLicence', label: 'Trade' },
    ],
  },
  id_link: {
    label: 'ID link',
    icon: ScanFace,
    description: 'You approve each result in your Inbox.',
    templates: [{ name: 'identity', label: 'Verify identity' }],
  },
};

export function getCheckTitle(type: CheckType): string {
  return `${CHECK_TYPE_DEFINITIONS[type].label} check`;
}

export function listCheckTemplates(type: CheckType, language: Language): CheckTemplate[] {
  const { templates } = getCheckMessages(language);
  return CHECK_TYPE_DEFINITIONS[type].templates.map(({ name, label }) => ({
    label,
    message: templates[name],
  }));
}

export function getDefaultCheckMessage(type: CheckType, language: Language): string {
  return listCheckTemplates(type, language)[0]?.message ?? '';
}
