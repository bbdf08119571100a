/** A phone gives the focus back by itself when a sheet closes. */
export function useFocusReturn(): void {}
