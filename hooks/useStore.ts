import { useDispatch, useSelector, useStore } from "react-redux";

import type { Dispatch, State } from "../store/state";

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();
export const useAppStore = useStore<State>;
