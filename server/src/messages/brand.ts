import type { Organisation } from '@fleet/core/contract/organisation';
import { DEFAULT_BRAND } from '@fleet/core/contrast';

/** Whose message or page this is. An organisation's row will do. */
export type Brand = Pick<Organisation, 'name' | 'primaryColor'>;

/** For a page that belongs to no organisation, such as that of an unknown link. */
export const PRODUCT_BRAND: Brand = { name: 'Fleet Document Management', ...DEFAULT_BRAND };

export const FONT_STACK = 'system-ui,Roboto,Helvetica,Arial,sans-serif';
