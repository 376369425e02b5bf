import {createSearchMatcher} from '../../utils/text';
import type {Order, Tool} from '../records';

/** The tools and technicians that one word of a query occurs in. */
interface SearchTerm {
  toolIds: ReadonlySet<string>;
  technicians: ReadonlySet<string>;
}

/** Compares `query` with each tool and technician once, so that no text is compared per order. */
export function resolveSearchTerms(
  query: string,
  tools: readonly Tool[],
  technicians: readonly string[],
): SearchTerm[] {
  return query
    .split(/\s+/)
    .filter(Boolean)
    .map(word => {
      const matchesWord = createSearchMatcher(word);
      return {
        toolIds: new Set(
          tools.filter(tool => matchesWord(tool.number)).map(tool => tool.id),
        ),
        technicians: new Set(technicians.filter(name => matchesWord(name))),
      };
    });
}

/** Returns the orders that match every term. Without terms, that is `orders` itself. */
export function searchOrders(
  orders: readonly Order[],
  terms: readonly SearchTerm[],
): readonly Order[] {
  return terms.reduce(
    (matches, {toolIds, technicians}) =>
      matches.filter(
        order => toolIds.has(order.toolId) || technicians.has(order.technician),
      ),
    orders,
  );
}
