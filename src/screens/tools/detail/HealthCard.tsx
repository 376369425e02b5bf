import type {ReactNode} from 'react';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {Card, ListRow, Stack, ValueRow} from '../../../components/ui';
import {getHealthRating, MAX_PENALTIES} from '../../../domain/tools/health';
import type {ToolFigures} from '../../../domain/tools/toolFigures';
import {isActiveTool} from '../../../domain/tools/toolRules';
import type {Tone} from '../../../theme';
import {formatDecimal, formatInteger} from '../../../utils/numberFormat';
import {HealthRing} from '../components/HealthRing';
import {SERVICE_STATUS_TONES, TOOL_STATUS_BADGES} from '../toolLabels';

interface Props {
  figures: ToolFigures;
}

interface PenaltyProps {
  label: string;
  penalty: number;
  maxPenalty: number;
  tone?: Tone;
}

function PenaltyRow({
  label,
  penalty,
  maxPenalty,
  tone = 'neutral',
}: PenaltyProps): ReactNode {
  return (
    <Stack gap="xs">
      <ValueRow label={label} value={formatDecimal(-penalty)} />
      <ProgressBar ratio={penalty / maxPenalty} tone={tone} />
    </Stack>
  );
}

export function HealthCard({figures}: Props): ReactNode {
  const {tool, health, intervalUsePct, recentScrapPct, serviceStatus} = figures;
  const ring = <HealthRing score={health.score} />;

  if (!isActiveTool(tool)) {
    return (
      <Card>
        <ListRow
          titleVariant="heading"
          title="Health is 0"
          subtitle="A scrapped tool is left out of the average"
          leading={ring}
        />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        titleVariant="heading"
        title={`Health is ${getHealthRating(health.score)}`}
        subtitle="100 points, less these three"
        leading={ring}
      />
      <PenaltyRow
        label={`Interval · ${formatInteger(intervalUsePct)}% used`}
        penalty={health.intervalPenalty}
        maxPenalty={MAX_PENALTIES.interval}
        tone={SERVICE_STATUS_TONES[serviceStatus]}
      />
      <PenaltyRow
        label={`Scrap · ${formatDecimal(recentScrapPct)}% in 30 days`}
        penalty={health.scrapPenalty}
        maxPenalty={MAX_PENALTIES.scrap}
      />
      <PenaltyRow
        label={`Status · ${TOOL_STATUS_BADGES[tool.status].label.toLowerCase()}`}
        penalty={health.statusPenalty}
        maxPenalty={MAX_PENALTIES.status}
      />
    </Card>
  );
}
