import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ListRow } from './ListRow.tsx';
import { useColors } from './theme.ts';

interface ChoiceRowProps {
  title: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One of several exclusive choices in a `Card`. */
export function ChoiceRow(props: ChoiceRowProps): ReactElement {
  const { accent } = useColors();
  return <ListRow {...props} accessory={props.isSelected && <Check size={20} color={accent} />} />;
}
