import type { InboxSettings } from '@shop/core/api/conversations';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactElement } from 'react';
import type { Query } from '../../connection/SessionCache.ts';
import { getButtonState, useMutation } from '../../connection/useMutation.ts';
import { useQuery } from '../../connection/useQuery.ts';
import { formatCount } from '../../format/numbers.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';

const TITLE = 'Keep messages for';

const SETTINGS_QUERY: Query<InboxSettings> = {
  key: 'inbox-settings',
  fetchData: (client) => client.getInboxSettings(),
};

const RETENTION_CHOICES = [30, 90, 365].map((dayCount) => ({
  value: String(dayCount),
  label: formatCount(dayCount, 'day'),
}));

interface RetentionSheetProps {
  settings: InboxSettings;
  onClose: () => void;
}

function RetentionSheet({ settings, onClose }: RetentionSheetProps): ReactElement {
  const [dayCount, setDayCount] = useState(settings.transcriptRetentionDays);
  const period = formatCount(dayCount, 'day');
  const update = useMutation({
    sendRequest: (client) => client.updateInboxSettings({ transcriptRetentionDays: dayCount }),
    resultQuery: SETTINGS_QUERY,
    successMessage: `Messages are kept for ${period}`,
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={TITLE}
      confirmButton={{ label: 'Save', onPress: update.run, ...getButtonState(update) }}
      dismissLabel="Cancel"
      onClose={onClose}
    >
      <SegmentedControl
        choices={RETENTION_CHOICES}
        value={String(dayCount)}
        onChange={(value) => setDayCount(Number(value))}
      />
      <Notice
        tone={dayCount < settings.transcriptRetentionDays ? 'attention' : 'neutral'}
        message={`Messages older than ${period} are deleted from your shop for good. Orders are kept.`}
      />
    </ConfirmSheet>
  );
}

export function ChatRetentionRow(): ReactElement {
  const settings = useQuery(SETTINGS_QUERY).data;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={MessagesSquare} />}
        title={TITLE}
        value={settings && formatCount(settings.transcriptRetentionDays, 'day')}
        hasChevron
        isDisabled={!settings}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && settings && (
        <RetentionSheet settings={settings} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
