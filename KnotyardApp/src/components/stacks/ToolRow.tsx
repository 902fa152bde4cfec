import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Tool } from '@knotyard/contract/api/tools';
import { Logo } from '../Logo';
import { Row } from '../Row';

interface ToolRowProps {
  tool: Tool;
  onPress: (id: string) => void;
}

export const ToolRow: React.FC<ToolRowProps> = ({ tool, onPress }) => {
  const { t } = useTranslation();
  return (
    <Row
      title={tool.name}
      subtitle={t('stacks.toolLine', {
        category: tool.category,
        count: tool.productCount,
      })}
      leading={<Logo name={tool.name} />}
      leadsTo="screen"
      onPress={() => onPress(tool.id)}
    />
  );
};
