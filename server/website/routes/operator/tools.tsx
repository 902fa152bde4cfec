import { faWrench } from '@fortawesome/free-solid-svg-icons';
import type { Tool } from '@knotyard/contract/api/tools';
import type React from 'react';
import { parseJson } from '../../../services/json';
import { searchTools } from '../../../services/moderation/search';
import {
  createTool,
  deleteTool,
  updateTool,
} from '../../../services/moderation/tools';
import { counted } from '../../../services/stacks/reportWords';
import { readTool } from '../../../services/stacks/tools';
import { Card } from '../../components/Card';
import { DeleteForm } from '../../components/DeleteForm';
import { Empty } from '../../components/Empty';
import { Form } from '../../components/Form';
import { MoreLink } from '../../components/MoreLink';
import { Logo } from '../../components/Picture';
import { Row, Rows } from '../../components/Rows';
import { TextField } from '../../components/TextField';
import { text } from '../../kit/fields';
import { form, page } from '../../kit/route';
import { SearchForm } from './SearchForm';
import { OperatorPage } from './OperatorPage';
import { operatorPaths } from './operatorPaths';
import { PricesSection } from './prices';

const FIELDS = { name: text, category: text };

const INPUTS = (
  <>
    <TextField name="name" label="Name" />
    <TextField
      name="category"
      label="Category"
      hint="Switches are counted between tools of one category."
    />
  </>
);

const describeTool = ({ category, productCount }: Tool): React.ReactElement => (
  <>
    <bdi>{category}</bdi> · {counted(productCount, 'product')}
  </>
);

export const toolRoutes = [
  page({
    path: operatorPaths.tools,
    access: 'operator',
    show: async ({ context, query: { q, cursor } }) => {
      const { items, nextCursor } = await searchTools(context, { q, cursor });
      return (
        <OperatorPage
          title="Tools"
          lead="Keep names, categories and prices right.">
          <div className="stack">
            <SearchForm label="Name or category" query={q} />
            <Form
              action={operatorPaths.tools}
              behind="Add a tool"
              submit="Add tool">
              {INPUTS}
            </Form>
            <Rows
              empty={
                <Empty
                  icon={faWrench}
                  title={q ? 'No matches' : 'No tools yet'}
                  detail="Add one here. Those that founders type into a stack arrive under “Other”."
                />
              }>
              {items.map(tool => (
                <Row
                  key={tool.id}
                  picture={<Logo of={{ ...tool, logoUrl: null }} />}
                  title={tool.name}
                  href={operatorPaths.tool(tool.id)}
                  detail={describeTool(tool)}
                />
              ))}
            </Rows>
            <MoreLink cursor={nextCursor} />
          </div>
        </OperatorPage>
      );
    },
  }),
  form({
    path: operatorPaths.tools,
    access: 'operator',
    fields: FIELDS,
    submit: async ({ context, user }, tool) => {
      const { subjectId } = await createTool(context, user, tool);
      return {
        to: subjectId && operatorPaths.tool(subjectId),
        notice: 'Tool saved.',
      };
    },
  }),
  page({
    path: operatorPaths.tool(':id'),
    access: 'operator',
    show: async ({ context, id }) => {
      const tool = parseJson(await readTool(context, id));
      const { name, category } = tool;
      return (
        <OperatorPage
          title={name}
          lead={describeTool(tool)}
          picture={<Logo of={{ name, logoUrl: null }} />}
          back={{ label: 'Tools', href: operatorPaths.tools }}>
          <Card>
            <Form
              action={operatorPaths.tool(id)}
              submit="Save tool"
              values={{ name, category }}>
              {INPUTS}
            </Form>
          </Card>
          <PricesSection tool={tool} />
          <DeleteForm action={`${operatorPaths.tool(id)}/delete`} noun="tool">
            It leaves every product’s stack, with its switches and price
            changes.
          </DeleteForm>
        </OperatorPage>
      );
    },
  }),
  form({
    path: operatorPaths.tool(':id'),
    access: 'operator',
    fields: FIELDS,
    submit: async ({ context, id, user }, tool) => {
      await updateTool(context, user, id, tool);
      return { notice: 'Tool saved.' };
    },
  }),
  form({
    path: `${operatorPaths.tool(':id')}/delete`,
    access: 'operator',
    fields: {},
    submit: async ({ context, id, user }) => {
      await deleteTool(context, user, id);
      return { to: operatorPaths.tools, notice: 'Tool deleted.' };
    },
  }),
];
