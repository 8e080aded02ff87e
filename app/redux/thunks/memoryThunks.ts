import { factTextSchema, type MemoryFact } from '../../../contract/fact';
import { normalizeText } from '../../../contract/text';
import { allFactsDeleted, factDeleted, factEdited } from '../slices/factsSlice';
import type { AsyncAppThunk } from '../types';
import { assertOnline, ignoreNotFound } from './apiGuards';

export function deleteFact(fact: MemoryFact): AsyncAppThunk {
  return async (dispatch, _getState, { services }) => {
    assertOnline(services);
    await services.api.deleteFact(fact.id).catch(ignoreNotFound);
    dispatch(factDeleted(fact));
  };
}

/** An empty `input` deletes the fact. */
export function editFact(fact: MemoryFact, input: string): AsyncAppThunk {
  return async (dispatch, _getState, { services }) => {
    if (normalizeText(input) === '') {
      return dispatch(deleteFact(fact));
    }
    const text = factTextSchema.parse(input);
    if (text !== fact.text) {
      assertOnline(services);
      await services.api.updateFactText(fact.id, text);
      dispatch(
        factEdited({ ...fact, text, updatedAt: services.clock.getEpochMs() }),
      );
    }
  };
}

export function deleteAllFacts(): AsyncAppThunk {
  return async (dispatch, _getState, { services }) => {
    assertOnline(services);
    await services.api.deleteAllFacts();
    dispatch(allFactsDeleted());
  };
}
