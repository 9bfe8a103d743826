import { z } from 'zod';
import { type Environment, parseSettings } from '../core/settings';

const languageModelSettings = z.object({
  LANGUAGE_MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
  LANGUAGE_MODEL_NAME: z.string().default('default'),
  LANGUAGE_MODEL_API_KEY: z.string().optional(),
  /** Below the app's 15 s request timeout, so that the fallback answer still arrives. */
  LANGUAGE_MODEL_TIMEOUT_MS: z.coerce.number().int().positive().max(12_000).default(8000),
});

interface ToolPrompt {
  system: string;
  prompt: string;
  /** The argument schema of each tool, by tool name. */
  schemas: Record<string, z.ZodType>;
}

export interface LanguageModelClient {
  /** Returns undefined when no model is configured. Throws when the model fails, times out or calls no tool. */
  chooseTool(prompt: ToolPrompt): Promise<{ toolName: string; input: unknown } | undefined>;
}

export function createLanguageModelClient(environment: Environment): LanguageModelClient {
  const settings = parseSettings(languageModelSettings, environment);
  return {
    async chooseTool({ system, prompt, schemas }) {
      if (!settings.LANGUAGE_MODEL_URL) return undefined;
      // Imported on first use, so that an API without a model does not load the SDK.
      const { generateText, tool } = await import('ai');
      const { createOpenAICompatible } = await import('@ai-sdk/openai-compatible');
      const provider = createOpenAICompatible({
        name: 'self-hosted',
        baseURL: settings.LANGUAGE_MODEL_URL,
        apiKey: settings.LANGUAGE_MODEL_API_KEY,
      });
      const { toolCalls } = await generateText({
        model: provider(settings.LANGUAGE_MODEL_NAME),
        system,
        prompt,
        tools: Object.fromEntries(
          Object.entries(schemas).map(([name, inputSchema]) => [
            name,
            tool({ description: inputSchema.description, inputSchema }),
          ]),
        ),
        toolChoice: 'required',
        temperature: 0,
        maxRetries: 0,
        abortSignal: AbortSignal.timeout(settings.LANGUAGE_MODEL_TIMEOUT_MS),
      });
      if (toolCalls.length !== 1) throw new Error(`Expected 1 tool call, got ${toolCalls.length}`);
      return toolCalls[0];
    },
  };
}
