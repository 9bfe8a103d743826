// The API's forked workers inherit this and need it to load TypeScript.
process.env.NODE_OPTIONS = '--import tsx';
