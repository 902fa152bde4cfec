import { faTag } from '@fortawesome/free-solid-svg-icons';
import type { ToolPage } from '@knotyard/contract/api/tools';
import type React from 'react';
import {
  createPriceChange,
  deletePriceChange,
  updatePriceChange,
} from '../../../services/moderation/tools';
import { Empty } from '../../components/Empty';
import { Form } from '../../components/Form';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { typeMoney, writeDay, writeMoney } from '../../format';
import { pricePer, text, typedDay } from '../../kit/fields';
import { form } from '../../kit/route';
import { operatorPaths } from './operatorPaths';

const FIELDS = {
  date: typedDay,
  oldPrice: pricePer('month'),
  newPrice: pricePer('month'),
  note: text,
};

const INPUTS = (
  <>
    <TextField name="date" label="Date" type="date" />
    <div className="pair">
      <TextField name="oldPrice" label="Old price, $" inputMode="decimal" />
      <TextField name="newPrice" label="New price, $" inputMode="decimal" />
    </div>
    <TextField
      name="note"
      label="What changed"
      hint="Shown on the tool’s page in the app."
      isOptional
    />
  </>
);

interface PricesSectionProps {
  tool: ToolPage;
}

export const PricesSection: React.FC<PricesSectionProps> = ({ tool }) => (
  <Section title="Price changes" hint="In US dollars a month.">
    <Rows
      empty={
        <Empty
          icon={faTag}
          title="No price changes"
          detail="Founders who use this tool see recent ones on their dashboard."
        />
      }>
      {tool.priceChanges.map(({ id, date, oldPrice, newPrice, note }) => (
        <li key={id} className="row">
          <div className="whole">
            <p className="row-title">
              {writeMoney(oldPrice)} to {writeMoney(newPrice)}
            </p>
            {note && <p dir="auto">{note}</p>}
          </div>
          <p className="row-text muted">{writeDay(date)}</p>
          <Form
            action={operatorPaths.price(id)}
            behind="Edit"
            subject={writeDay(date)}
            submit="Save price change"
            values={{
              date,
              note,
              oldPrice: typeMoney(oldPrice),
              newPrice: typeMoney(newPrice),
            }}>
            {INPUTS}
          </Form>
          <Form
            action={`${operatorPaths.price(id)}/delete`}
            behind="Delete"
            subject={writeDay(date)}
            submit="Delete price change"
            look="danger"
          />
        </li>
      ))}
    </Rows>
    <Form
      action={`${operatorPaths.tool(tool.id)}/prices`}
      behind="Add a price change"
      submit="Add price change">
      {INPUTS}
    </Form>
  </Section>
);

export const priceRoutes = [
  form({
    path: `${operatorPaths.tool(':id')}/prices`,
    access: 'operator',
    fields: FIELDS,
    submit: async ({ context, id, user }, change) => {
      await createPriceChange(context, user, id, change);
      return { notice: 'Price change saved.' };
    },
  }),
  form({
    path: operatorPaths.price(':id'),
    access: 'operator',
    fields: FIELDS,
    submit: async ({ context, id, user }, change) => {
      await updatePriceChange(context, user, id, change);
      return { notice: 'Price change saved.' };
    },
  }),
  form({
    path: `${operatorPaths.price(':id')}/delete`,
    access: 'operator',
    fields: {},
    submit: async ({ context, id, user }) => {
      await deletePriceChange(context, user, id);
      return { notice: 'Price change deleted.' };
    },
  }),
];
