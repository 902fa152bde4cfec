import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Tool } from '@knotyard/contract/api/tools';
import { Chip } from '../../components/Chip';
import { Section } from '../../components/Section';
import { layout } from '../../styles/layout';

interface ToolChipsProps {
  title: string;
  tools: Pick<Tool, 'id' | 'name'>[];
}

/** A section of links to tool pages; renders nothing when `tools` is empty. */
export const ToolChips: React.FC<ToolChipsProps> = ({ title, tools }) => {
  const navigation = useNavigation();
  if (tools.length === 0) {
    return null;
  }

  return (
    <Section title={title}>
      <View style={layout.chips}>
        {tools.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            onPress={() => navigation.navigate('Tool', { id })}
          />
        ))}
      </View>
    </Section>
  );
};
