import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useSettings } from '@/hooks/useSettings';
import { PAPERS } from '@/printouts/paper';

import type { AdminSetting } from '../useAdminGate';

interface Props {
  isUnlocked: boolean;
  onOpen: (setting: AdminSetting) => void;
}

export function AdminSection({ isUnlocked, onOpen }: Props) {
  const format = useFormat();
  const { printer, paper, fiscalPrinter } = useSettings();
  const { defaultPriceMode, marginType, minMarginPct } = useAccount().company;

  return (
    <>
      <SectionHeading
        icon={isUnlocked ? 'lock-keyhole-open' : 'lock-keyhole'}
        tone={isUnlocked ? 'good' : 'waiting'}
        title="Administrator"
        detail={isUnlocked ? 'Unlocked' : 'Needs the PIN'}
      />
      <RowGroup>
        <Row
          leading={<Plate icon="printer" />}
          title="Printer"
          subtitle={`${printer?.name ?? 'Chosen at each print'} · ${PAPERS[paper].label}`}
          onPress={() => onOpen('printer')}
        />
        <Row
          leading={<Plate icon="stamp" />}
          title="Fiscal printer"
          subtitle={fiscalPrinter?.address ?? 'Not paired'}
          onPress={() => onOpen('fiscalPrinter')}
        />
        <Row
          leading={<Plate icon="tag" />}
          title="Default price mode"
          subtitle={`Documents start in ${defaultPriceMode} prices`}
          onPress={() => onOpen('priceMode')}
        />
        <Row
          leading={<Plate icon="percent" />}
          title="Margin"
          subtitle={`At least ${format.percent(minMarginPct)}, ${marginType}`}
          onPress={() => onOpen('margin')}
        />
        <Row
          leading={<Plate icon="key-round" />}
          title="Change the admin PIN"
          subtitle="On this phone only"
          onPress={() => onOpen('pin')}
        />
      </RowGroup>
    </>
  );
}
