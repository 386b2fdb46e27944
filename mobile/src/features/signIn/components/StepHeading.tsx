import { View } from 'react-native';

import { Text } from '@/components/Text';

export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <View>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="caption" tone="third">
        {message}
      </Text>
    </View>
  );
}
