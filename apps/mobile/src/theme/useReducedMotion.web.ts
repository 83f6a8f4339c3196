const reduced = matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion = () => reduced.matches;
