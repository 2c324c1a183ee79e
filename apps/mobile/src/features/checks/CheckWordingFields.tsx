import { MAX_CHECK_MESSAGE_LENGTH, MAX_PROVIDER_URL_LENGTH } from '@shop/core/api/checks';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '../../forms/fields.tsx';
import { CardBlock } from '../../ui/Card.tsx';
import { CHECK_TYPE_DEFINITIONS } from './checkTypes.ts';
import type { CheckFormControl } from './useCheckForm.ts';

interface CheckWordingFieldsProps {
  control: CheckFormControl;
  /** Shown under the message. */
  children?: ReactNode;
}

/** The message of a check and, for an ID link, its provider's link, as blocks of a `Card`. */
export function CheckWordingFields({ control, children }: CheckWordingFieldsProps): ReactElement {
  const type = useWatch({ control, name: 'type' });
  return (
    <>
      <CardBlock>
        <FormTextField
          control={control}
          name="message"
          label="Message"
          hint={CHECK_TYPE_DEFINITIONS[type].description}
          lengthLimit={MAX_CHECK_MESSAGE_LENGTH}
          multiline
        />
        {children}
      </CardBlock>
      {type === 'id_link' && (
        <CardBlock>
          <FormTextField
            control={control}
            name="providerUrl"
            label="Provider link"
            placeholder="https://"
            hint="The page of your own ID provider where customers verify."
            lengthLimit={MAX_PROVIDER_URL_LENGTH}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </CardBlock>
      )}
    </>
  );
}
