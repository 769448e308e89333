import {createAction} from '@reduxjs/toolkit';

/** Dispatched once per launch, when the stored state is in the store. */
export const storeLoaded = createAction('store/loaded');
