import { StyleSheet, View } from 'react-native';

import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { spacing } from '@/theme/metrics';

export function EmptyOutbox() {
  return (
    <View style={styles.section}>
      <SectionHeading icon="cloud-upload" title="Outbox" detail={0} />
      <RowGroup>
        <Row
          leading={<Plate icon="cloud-check" tone="good" />}
          title="Everything is sent"
          subtitle="Work done without signal waits here"
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingTop: spacing.md },
});
