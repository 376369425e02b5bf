import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {
  Dialog,
  PickerSheet,
  useCloseOverlay,
} from '../../../components/overlay';
import type {PickerOption} from '../../../components/overlay';
import {Button} from '../../../components/ui';
import {getStockStatus} from '../../../domain/parts/stock';
import type {Part} from '../../../domain/records';
import {useAppSelector} from '../../../redux/hooks';
import {selectAssignableParts} from '../../../redux/orders/suggestionSelectors';
import {formatInteger} from '../../../utils/numberFormat';
import {describePart, PART_STATUS_BADGES} from '../../parts/partLabels';

interface Props {
  onSelect: (partId: string) => void;
}

function createPartOption(part: Part): PickerOption<string> {
  const status = getStockStatus(part);
  return {
    value: part.id,
    label: part.name,
    detail: describePart(part),
    badge: {
      label: `${formatInteger(part.stock)} in stock`,
      tone:
        status === 'sufficient' ? 'neutral' : PART_STATUS_BADGES[status].tone,
    },
  };
}

/** Lists the parts that are not discontinued, with a button that opens the part form. */
export function PartPicker({onSelect}: Props): ReactNode {
  const navigation = useNavigation();
  const closeOverlay = useCloseOverlay();
  const parts = useAppSelector(selectAssignableParts);

  function openPartForm(): void {
    closeOverlay();
    navigation.navigate('PartForm', {shouldReturn: true});
  }

  return parts.length > 0 ? (
    <PickerSheet
      title="Choose a part"
      searchPlaceholder="Search name, article or location"
      options={parts.map(createPartOption)}
      onSelect={onSelect}
      footer={
        <Button
          label="New part"
          icon="Plus"
          variant="secondary"
          grow={1}
          onPress={openPartForm}
        />
      }
    />
  ) : (
    <Dialog
      icon="Package"
      tone="brand"
      title="Add a spare part first"
      message="There is no part to choose yet. This order stays as it is while you add one."
      confirmButton={{label: 'New part', icon: 'Plus', onPress: openPartForm}}
      cancelLabel="Not now"
    />
  );
}
