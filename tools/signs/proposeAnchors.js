export const proposeAnchors = () => [];
