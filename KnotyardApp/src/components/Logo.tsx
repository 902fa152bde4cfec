import React, { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getInitial } from '@knotyard/contract/getInitial';
import { pastelFor } from '@knotyard/contract/pastelFor';
import { brand } from '@knotyard/contract/tokens';
import { usePalette } from '../styles/theme';
import { Text } from './Text';

interface LogoProps {
  name: string;
  url?: string | null;
  size?: number;
  /** People are round; products and tools are not. */
  round?: boolean;
}

/** A picture, or the name's initial on a tint where there is none. */
export const Logo: React.FC<LogoProps> = ({ name, url, size = 44, round }) => {
  // The address and not a flag, because lists recycle their rows.
  const [brokenUrl, setBrokenUrl] = useState<string>();
  const hasImage = url && url !== brokenUrl;
  const { well } = usePalette();

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * (round ? 0.5 : 0.27),
          backgroundColor: hasImage ? well : pastelFor(name),
        },
      ]}>
      {hasImage ? (
        <Image
          key={url}
          accessibilityIgnoresInvertColors
          source={{ uri: url }}
          onError={() => setBrokenUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          variant="section"
          allowFontScaling={false}
          style={[styles.initial, { fontSize: size * 0.44, lineHeight: size }]}>
          {getInitial(name)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initial: { color: brand.ink },
});
