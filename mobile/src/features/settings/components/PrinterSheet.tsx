import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ChoiceChips } from '@/components/ChoiceChips';
import { PickerField } from '@/components/PickerField';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useDevices } from '@/hooks/useDevices';
import { useFormat } from '@/hooks/useFormat';
import { useSettings } from '@/hooks/useSettings';
import { testPagePrintout } from '@/printouts/testPagePrintout';
import { paperOptions } from '@/widgets/printing/paperOptions';

export function PrinterSheet({ onClose }: { onClose: () => void }) {
  const account = useAccount();
  const format = useFormat();
  const { printer } = useDevices();
  const { printer: paired, paper, changePrinters } = useSettings();

  const change = useAction(changePrinters);
  const test = useAction(() => printer.print(testPagePrintout({ account, format, paper }), paired));
  const pair = useAction(async () => {
    const chosen = await printer.choose?.();
    if (chosen) await changePrinters({ printer: chosen });
  });

  return (
    <BottomSheet
      title="Printer"
      subtitle="For documents, cash entries and reports."
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label="Print a test page"
            icon="printer"
            variant="secondary"
            grow={1}
            busy={test.busy}
            onPress={test.run}
          />
          <Button label="Done" grow={3} onPress={onClose} />
        </ButtonRow>
      }
    >
      {printer.choose ? (
        <PickerField
          label="Paired printer"
          icon="printer"
          value={paired?.name}
          placeholder="Choose a printer"
          onPress={pair.run}
        />
      ) : (
        <Banner
          tone="info"
          icon="info"
          message="This phone’s print dialog asks which printer to use."
        />
      )}
      {paired && (
        <Button label="Unpair" variant="negative" onPress={() => change.run({ printer: null })} />
      )}
      <ChoiceChips
        label="Paper"
        options={paperOptions}
        value={paper}
        onChange={(chosen) => change.run({ paper: chosen })}
      />
    </BottomSheet>
  );
}
