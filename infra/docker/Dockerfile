# From the repository's root: docker build -f infra/docker/Dockerfile -t kerbhound .
ARG NODE_VERSION=24

FROM node:${NODE_VERSION}-slim AS build
WORKDIR /app
COPY package.json package-lock.json ./
COPY apps/server/package.json apps/server/
COPY packages/domain/package.json packages/domain/
RUN npm ci --ignore-scripts --include-workspace-root -w packages/domain -w apps/server
COPY . .
RUN npm run build -w packages/domain -w apps/server

FROM node:${NODE_VERSION}-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
WORKDIR /app
COPY package.json package-lock.json ./
COPY apps/server/package.json apps/server/
COPY packages/domain/package.json packages/domain/
RUN --mount=type=cache,target=/root/.npm \
    npm ci --ignore-scripts --omit=dev -w packages/domain -w apps/server
COPY infra/migrations infra/migrations
COPY --from=build /app/packages/domain/dist packages/domain/dist
COPY --from=build /app/apps/server/dist apps/server/dist

USER node
EXPOSE 3000
HEALTHCHECK --start-period=30s --timeout=10s \
    CMD node -e "fetch('http://127.0.0.1:$PORT/health').then((reply) => process.exit(reply.ok ? 0 : 1))"
# Node itself, and not npm, so that it gets SIGTERM.
CMD ["node", "apps/server/dist/main.js"]
