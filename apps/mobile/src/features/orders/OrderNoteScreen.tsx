import type { Order } from '@shop/core/api/orders';
import { MAX_ORDER_NOTE_LENGTH, orderNoteSchema } from '@shop/core/api/orderUpdates';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormTextField } from '../../forms/fields.tsx';
import { FormLoader } from '../../forms/FormLoader.tsx';
import { FormScreen } from '../../forms/FormScreen.tsx';
import { useRecordForm } from '../../forms/useRecordForm.ts';
import type { DetailScreenProps } from '../../navigation/routes.ts';
import { Card } from '../../ui/Card.tsx';
import { useOrderQuery } from './queries.ts';

const TITLE = 'Private note';

const noteFormSchema = z.object({ privateNote: orderNoteSchema });
type NoteFields = z.infer<typeof noteFormSchema>;

function NoteForm({ order }: { order: Order }): ReactElement {
  const controller = useRecordForm<NoteFields, NoteFields, Order>({
    record: order,
    schema: noteFormSchema,
    getValues: (record) => ({ privateNote: record?.privateNote ?? '' }),
    fetchRecord: (client) => client.getOrder(order.id),
    updateRecord: (client, update) => client.updateOrder(order.id, update),
    successMessage: 'Note saved',
  });
  return (
    <FormScreen title={TITLE} controller={controller}>
      <Card isPadded>
        <FormTextField
          control={controller.form.control}
          name="privateNote"
          label={`Note on order #${order.number}`}
          hint="The customer never sees it."
          lengthLimit={MAX_ORDER_NOTE_LENGTH}
          autoFocus
          multiline
        />
      </Card>
    </FormScreen>
  );
}

export function OrderNoteScreen({ route }: DetailScreenProps<'OrderNote'>): ReactElement {
  return (
    <FormLoader title={TITLE} query={useOrderQuery(route.params.orderId)}>
      {(order) => <NoteForm order={order} />}
    </FormLoader>
  );
}
