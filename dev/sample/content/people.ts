import { OPERATOR_EMAIL } from '../../backend';
import type { InvestorKey } from './investors';
import type { ProductKey } from './products';

/** The accounts worth signing in to. */
export const LOGINS = {
  founder: { name: 'Maya Okafor', email: 'founder@knotyard.example' },
  investor: { name: 'Elena Vasquez', email: 'investor@knotyard.example' },
  operator: { name: 'Robin Achterberg', email: OPERATOR_EMAIL },
};

/** Named users who are neither founders nor approved investors. */
export const OTHER_PEOPLE = {
  operator: LOGINS.operator.name,
  applicant: 'Gideon Marsh',
  spammer: 'Rank Rocket',
};

/** A product's key stands for its founder, and a fund's for its partner. */
export type PersonKey = ProductKey | InvestorKey | keyof typeof OTHER_PEOPLE;

/** The members who vote: each given name with each family name beside it. */
export const VOTER_NAMES: [given: string[], family: string[]][] = [
  [
    ['Alice', 'Owen', 'Tessa', 'Miles'],
    ['Whitlock', 'Harding', 'Penrose'],
  ],
  [
    ['Chidi', 'Folake', 'Ngozi', 'Tunde'],
    ['Balogun', 'Obi', 'Afolabi'],
  ],
  [
    ['Aiko', 'Ren', 'Sora', 'Daichi'],
    ['Fujita', 'Okada', 'Ishikawa'],
  ],
  [
    ['Valeria', 'Andrés', 'Ximena', 'Pablo'],
    ['Cordero', 'Ibarra', 'Montes'],
  ],
  [
    ['Ananya', 'Kabir', 'Meera', 'Nikhil'],
    ['Joshi', 'Pillai', 'Bose'],
  ],
  [
    ['Freja', 'Nils', 'Linnea', 'Aksel'],
    ['Dahl', 'Sandberg', 'Holm'],
  ],
  [
    ['Yasmin', 'Karim', 'Dalia', 'Tariq'],
    ['Mansour', 'Khoury', 'Saleh'],
  ],
  [
    ['Lena', 'Moritz', 'Greta', 'Florian'],
    ['Vogel', 'Krüger', 'Seidel'],
  ],
  [
    ['Jiwoo', 'Minjun', 'Haeun', 'Doyun'],
    ['Kang', 'Yoon', 'Lim'],
  ],
  [
    ['Thiago', 'Larissa', 'João', 'Inês'],
    ['Teixeira', 'Barros', 'Pacheco'],
  ],
  [
    ['Maëlle', 'Bastien', 'Chloé', 'Rémi'],
    ['Garnier', 'Lacroix', 'Perrin'],
  ],
  [
    ['Putri', 'Bayu', 'Dewi', 'Rizky'],
    ['Santoso', 'Wijaya', 'Halim'],
  ],
];
