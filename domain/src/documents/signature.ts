/** The coordinate space of every signature, and the pen's width in it. */
export const SIGNATURE_BOX = { width: 600, height: 300, strokeWidth: 5 } as const;

export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`;
