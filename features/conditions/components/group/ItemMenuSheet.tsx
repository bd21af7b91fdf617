import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppIcon, AppText, BottomSheet, type IconName } from '@/shared/components';

import type { ItemAction } from '../../services/item-actions';

const ICON_BY_ACTION: Record<ItemAction, IconName> = {
  moveUp: 'arrow-up',
  moveDown: 'arrow-down',
  duplicate: 'content-copy',
  wrapInGroup: 'code-parentheses',
  moveIntoGroupAbove: 'arrow-top-right',
  moveIntoGroupBelow: 'arrow-bottom-right',
  moveOutOfGroup: 'arrow-bottom-left',
  delete: 'trash-can-outline',
};

interface ItemMenuSheetProps {
  isOpen: boolean;
  title: string;
  actions: readonly ItemAction[];
  onSelect: (action: ItemAction) => void;
  onClose: () => void;
}

export function ItemMenuSheet({ actions, onSelect, ...sheetProps }: ItemMenuSheetProps): ReactNode {
  const { t } = useTranslation('conditions');
  return (
    <BottomSheet {...sheetProps}>
      <View>
        {actions.map((action) => {
          const tone = action === 'delete' ? 'loss' : 'content';
          return (
            <Pressable
              key={action}
              role="button"
              // A second tap while the sheet closes would act on whichever item moved into this path.
              disabled={!sheetProps.isOpen}
              onPress={() => {
                sheetProps.onClose();
                onSelect(action);
              }}
              className="min-h-12 flex-row items-center gap-3 active:opacity-60"
            >
              <AppIcon name={ICON_BY_ACTION[action]} tone={tone} />
              <AppText tone={tone} className="flex-1">
                {t(`actions.${action}`)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </BottomSheet>
  );
}
