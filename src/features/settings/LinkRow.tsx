import type { ComponentProps, ReactElement } from 'react';
import { Linking } from 'react-native';

import { attempt } from '@state/noticeStore';
import { ListRow } from '@ui/kit';

export function LinkRow({
  url,
  ...row
}: ComponentProps<typeof ListRow> & { url: string }): ReactElement {
  return (
    <ListRow {...row} endIcon="open-in-new" onPress={() => attempt(() => Linking.openURL(url))} />
  );
}
