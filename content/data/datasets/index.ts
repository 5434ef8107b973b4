import type { Dataset } from '../table';
import { growth } from './growth';
import { operations } from './operations';
import { platform } from './platform';
import { shop } from './shop';
import { shopRaw } from './shop-raw';

export const DATASETS: readonly Dataset[] = [shop, shopRaw, growth, operations, platform];
