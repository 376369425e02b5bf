import type {ReactNode} from 'react';
import {useOpenOverlay} from '../../../components/overlay';
import {
  Button,
  Card,
  Divider,
  IconTile,
  ListRow,
  StatGrid,
} from '../../../components/ui';
import {eraseArchive} from '../../../redux/archive/commands';
import {selectRecordCounts} from '../../../redux/archive/selectors';
import {useAppSelector} from '../../../redux/hooks';
import {formatInteger} from '../../../utils/numberFormat';
import {CommandDialog} from '../../shared/CommandDialog';

interface Props {
  onErased: () => void;
}

export function DataSection({onErased}: Props): ReactNode {
  const openOverlay = useOpenOverlay();
  const counts = useAppSelector(selectRecordCounts);
  const stats = [
    {label: 'Tools', value: formatInteger(counts.toolCount)},
    {label: 'Entries', value: formatInteger(counts.entryCount)},
    {label: 'Orders', value: formatInteger(counts.orderCount)},
    {label: 'Parts', value: formatInteger(counts.partCount)},
    {label: 'Purchases', value: formatInteger(counts.purchaseCount)},
    {label: 'Budgets', value: formatInteger(counts.budgetCount)},
  ];

  function confirmErase(): void {
    openOverlay(
      <CommandDialog
        icon="Trash2"
        tone="danger"
        title="Erase all data?"
        message="These records and your settings are deleted from this phone. This can’t be undone."
        confirmLabel="Erase everything"
        cancelLabel="Keep my data"
        isDestructive
        command={eraseArchive()}
        successToast={{title: 'All data erased'}}
        onSaved={onErased}>
        <StatGrid stats={stats} />
      </CommandDialog>,
    );
  }

  return (
    <Card title="Your data">
      <ListRow
        title="Stored on this phone only"
        subtitle="No account. Nothing is collected."
        leading={<IconTile icon="ShieldCheck" tone="success" />}
      />
      <Divider />
      <StatGrid stats={stats} />
      <Button
        label="Erase all data"
        icon="Trash2"
        variant="destructiveSecondary"
        isCompact
        onPress={confirmErase}
      />
    </Card>
  );
}
