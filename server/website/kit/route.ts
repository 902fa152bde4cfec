import type { User } from '@knotyard/contract/api/people';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import type { Client } from '../../services/accounts/client';
import type { Caller } from '../../services/accounts/sessions';
import type { Context } from '../../services/context';
import type { CookieChanges, Cookies } from './cookies';

/** `confirmed` is a member who proved themselves in the last ten minutes. */
export type Access = 'public' | 'member' | 'confirmed' | 'operator';

export interface Visit {
  context: Context;
  client: Client;
  /** The `:id` of the path, if it has one. */
  id: string;
  query: Partial<Record<string, string>>;
  cookies: Cookies;
  caller?: Caller;
  user?: User;
}

export type MemberVisit = Required<Visit>;

type VisitAt<Level> = Level extends 'public' ? Visit : MemberVisit;

export interface Redirect {
  /** One of our paths. Left out, or only a `#fragment`: the form's own page. */
  to?: string;
  /** Shown once, on arrival. */
  notice?: string;
  cookies?: CookieChanges;
}

/** On to another website, whose address must come from the settings. */
export interface Departure {
  leaveFor: { name: string; url: string };
  cookies?: CookieChanges;
}

export interface Download {
  filename: string;
  content: string;
}

export type Outcome = ReactElement | Redirect | Departure | Download;

export interface PageRoute<Level extends Access = Access> {
  method: 'GET';
  /** Its only parameter may be `:id`. */
  path: string;
  access: Level;
  show(visit: VisitAt<Level>): Outcome | Promise<Outcome>;
}

export interface FormRoute<
  Level extends Access = Access,
  Shape extends z.ZodRawShape = z.ZodRawShape,
> {
  method: 'POST';
  path: string;
  access: Level;
  fields: Shape;
  /** Other sites may post it: a token in its address is all its authority. */
  skipsCsrf?: boolean;
  /** A Refusal shows the form's page again, with what was typed. */
  submit(
    visit: VisitAt<Level>,
    fields: z.output<z.ZodObject<Shape>>,
  ): Promise<Outcome>;
}

export type WebsiteRoute = PageRoute | FormRoute;

export const page = <Level extends Access>(
  route: Omit<PageRoute<Level>, 'method'>,
): WebsiteRoute => ({ ...route, method: 'GET' });

export const form = <Level extends Access, Shape extends z.ZodRawShape>(
  route: Omit<FormRoute<Level, Shape>, 'method'>,
): WebsiteRoute => ({ ...route, method: 'POST' });
