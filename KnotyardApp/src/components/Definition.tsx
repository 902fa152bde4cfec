import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { size, space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface DefinitionProps {
  title: string;
  /** Paragraphs are parted by an empty line. */
  body: string;
  /** A line to tap. Without one, it is an icon alone. */
  summary?: string;
  /** Above the paragraphs. */
  children?: React.ReactNode;
}

/** How a figure is worked out, one tap away. */
export const Definition: React.FC<DefinitionProps> = ({
  title,
  body,
  summary,
  children,
}) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('common.explain', { title });
  const handleOpen = (): void => setIsOpen(true);
  const handleClose = (): void => setIsOpen(false);

  return (
    <>
      {summary ? (
        <Pressable
          role="button"
          accessibilityHint={label}
          onPress={handleOpen}
          style={({ pressed }) => [styles.line, pressed && layout.pressed]}>
          <Text variant="caption" tone="muted" style={layout.shrink}>
            {summary}
          </Text>
          <Icon name="circle-info" size={13} tone="muted" />
        </Pressable>
      ) : (
        <IconButton
          plain
          icon="circle-info"
          label={label}
          onPress={handleOpen}
        />
      )}
      <Sheet visible={isOpen} title={title} onClose={handleClose}>
        {children}
        {body.split('\n\n').map(paragraph => (
          <Text key={paragraph} variant="reading" tone="muted">
            {paragraph}
          </Text>
        ))}
        <Button label={t('common.gotIt')} onPress={handleClose} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.target,
    paddingVertical: space.xs,
  },
});
