import {
  MAX_SHOP_ABOUT_LENGTH,
  MAX_SHOP_NAME_LENGTH,
  type ShopProfile,
} from '@shop/core/api/profile';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '../../forms/fields.tsx';
import { PhotoField } from '../../forms/PhotoField.tsx';
import { Card } from '../../ui/Card.tsx';
import { ShopPhoto } from './ShopAvatar.tsx';
import type { ShopDetailsController } from './useShopDetailsForm.ts';
import { useUsernameSuggestion } from './useUsernameSuggestion.ts';

interface PublicProfileFieldsProps extends Pick<ShopDetailsController, 'form'> {
  profile: ShopProfile;
}

/** The fields that customers see in Signal. */
export function PublicProfileFields({ form, profile }: PublicProfileFieldsProps): ReactElement {
  const { control } = form;
  const photoField = useController({ control, name: 'photoId' }).field;
  const isFirstSetup = profile.name === '';
  useUsernameSuggestion(form, isFirstSetup);
  return (
    <Card isPadded>
      <PhotoField photoId={photoField.value} onChange={photoField.onChange}>
        <ShopPhoto photoId={photoField.value} size={80} />
      </PhotoField>
      <FormTextField
        control={control}
        name="name"
        label="Shop name"
        lengthLimit={MAX_SHOP_NAME_LENGTH}
        autoCapitalize="words"
        autoFocus={isFirstSetup}
        onNext={() => form.setFocus('about')}
      />
      <FormTextField
        control={control}
        name="about"
        label="About"
        placeholder="What you sell, in one line"
        lengthLimit={MAX_SHOP_ABOUT_LENGTH}
        multiline
        onNext={() => form.setFocus('username')}
      />
      <FormTextField
        control={control}
        name="username"
        label="Signal username"
        hint={
          profile.messengerProfile.link
            ? 'After a change, share your QR code and link again.'
            : 'Your QR code and link use it. Signal adds a number to it.'
        }
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Card>
  );
}
