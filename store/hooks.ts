import {useDispatch, useSelector} from 'react-redux';
import type {StoreState} from './rootReducer';
import type {StoreDispatch} from './thunk';

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<StoreState>();
