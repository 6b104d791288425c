// Only Metro compiles the stylesheet, so classes have no effect here. The browser tests see them.
export {};
