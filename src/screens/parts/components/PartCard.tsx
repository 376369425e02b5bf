import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {useOpenOverlay} from '../../../components/overlay';
import {
  Button,
  Card,
  Divider,
  IconTile,
  ListRow,
  Touchable,
} from '../../../components/ui';
import type {Part} from '../../../domain/records';
import {describePart} from '../partLabels';
import {PartFigures} from './PartFigures';
import {PartStatusBadge} from './PartStatusBadge';
import {RestockSheet} from './RestockSheet';

interface Props {
  part: Part;
}

/**
 * A tap anywhere on the card opens the part. To a screen reader only the title
 * row is that button, because it cannot reach a button nested in another.
 */
export const PartCard = memo(({part}: Props): ReactNode => {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const openPart = (): void =>
    navigation.navigate('PartDetail', {partId: part.id});

  return (
    <Touchable
      accessible={false}
      focusable={false}
      role="none"
      onPress={openPart}>
      <Card>
        <ListRow
          title={part.name}
          titleVariant="heading"
          subtitle={describePart(part)}
          leading={
            part.isDiscontinued && <IconTile icon="Archive" tone="neutral" />
          }
          trailing={<PartStatusBadge part={part} />}
          onPress={openPart}
        />
        <Divider />
        <PartFigures part={part}>
          {!part.isDiscontinued && (
            <Button
              label="Restock"
              accessibilityLabel={`Restock ${part.name}`}
              variant="secondary"
              isCompact
              onPress={() => openOverlay(<RestockSheet partId={part.id} />)}
            />
          )}
        </PartFigures>
      </Card>
    </Touchable>
  );
});
