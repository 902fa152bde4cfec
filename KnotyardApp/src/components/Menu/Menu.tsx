import React, { useRef, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { type MenuItem, MenuPopover } from './MenuPopover';

interface MenuProps {
  /** Names the button that opens it. */
  label: string;
  items: MenuItem[];
  icon?: IconName;
  plain?: boolean;
}

export const Menu: React.FC<MenuProps> = ({
  label,
  items,
  icon = 'ellipsis',
  plain,
}) => {
  const anchor = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View ref={anchor} collapsable={false}>
      <IconButton
        icon={icon}
        label={label}
        plain={plain}
        onPress={() => setIsOpen(true)}
      />
      {/* No modal: iOS can't present a sheet or a browser while one closes. */}
      {isOpen && (
        <Portal>
          <MenuPopover
            anchor={anchor}
            label={label}
            items={items}
            onClose={() => setIsOpen(false)}
          />
        </Portal>
      )}
    </View>
  );
};
