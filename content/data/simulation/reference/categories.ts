import type { Category } from '../world';
import { DRINKS } from './range/drinks';
import { FRESH_FOOD } from './range/fresh-food';
import { HOME } from './range/home';
import { PANTRY } from './range/pantry';
import type { Aisle, Department } from './range/types';

const DEPARTMENTS: readonly Department[] = [FRESH_FOOD, PANTRY, DRINKS, HOME];

export const AISLES: readonly Aisle[] = DEPARTMENTS.flatMap(({ aisles }) => aisles);

const NAMES = [...DEPARTMENTS, ...AISLES, ...AISLES.flatMap(({ shelves }) => shelves)].map(
  ({ name }) => name,
);

/** Names are unique across the tree, which is numbered level by level. */
export const categoryId = (name: string): number => NAMES.indexOf(name) + 1;

const childrenOf = (parent: string | null, nodes: readonly { name: string }[]): Category[] =>
  nodes.map(({ name }) => ({
    id: categoryId(name),
    name,
    parentId: parent === null ? null : categoryId(parent),
  }));

export const CATEGORIES: readonly Category[] = [
  ...childrenOf(null, DEPARTMENTS),
  ...DEPARTMENTS.flatMap(({ name, aisles }) => childrenOf(name, aisles)),
  ...AISLES.flatMap(({ name, shelves }) => childrenOf(name, shelves)),
];
