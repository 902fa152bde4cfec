import React, { useRef, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { useOverlayEntry } from '../overlayStack';
import { type MenuItem, MenuPopover } from './MenuPopover';

interface PopoverPortalProps extends React.PropsWithChildren {
  onClose: () => void;
}

// Not a Modal: iOS can't present the in-app browser while a Modal dismisses.
const PopoverPortal: React.FC<PopoverPortalProps> = ({ onClose, children }) => {
  useOverlayEntry('popover', onClose);
  return <Portal>{children}</Portal>;
};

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
  const handleClose = (): void => setIsOpen(false);

  return (
    <View ref={anchor} collapsable={false}>
      <IconButton
        icon={icon}
        label={label}
        plain={plain}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PopoverPortal onClose={handleClose}>
          <MenuPopover
            anchor={anchor}
            label={label}
            items={items}
            onClose={handleClose}
          />
        </PopoverPortal>
      )}
    </View>
  );
};
