import type { ReactNode } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppIcon } from '@/shared/components';

/** Not exposed to screen readers, which reorder through the item's actions. */
export function DragHandle(): ReactNode {
  return (
    <Sortable.Handle>
      <View testID="drag-handle" className="h-14 w-11 items-center justify-center">
        <AppIcon name="drag-vertical" size={22} />
      </View>
    </Sortable.Handle>
  );
}
