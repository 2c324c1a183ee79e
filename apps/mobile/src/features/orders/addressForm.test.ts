import { formatAddress } from '@shop/core/orders/formatAddress';
import { createAddressFormSchema, getAddressFormValues } from './addressForm.ts';

const address = {
  name: 'Marta Díaz',
  lines: ['48 Alder Street', 'Portland OR 97205'],
  postcode: '97205',
  country: 'United States',
};
const schema = createAddressFormSchema(address.postcode);

test('returns an unedited address unchanged', () => {
  expect(schema.parse(getAddressFormValues(address))).toEqual({ address });
});

test('omits the previous postcode after it is corrected', () => {
  const fields = schema.parse({
    address: { name: 'Marta', lines: '48 Alder Street\n\nPortland OR 97209', country: '' },
  });

  expect(formatAddress(fields.address)).toBe('Marta\n48 Alder Street\nPortland OR 97209');
});
